import { t } from '../../i18n';
import { UserRefresher } from './UserRefresher';

const permissions = ['users.manage'];
const projectScreenOptions = { permissions };
const organizationScreenOptions = { permissions, worksWithoutProject: true };

export const usersFeature = {
  screens: [
    {
      name: 'Users',
      path: 'users',
      getComponent: () => require('./UsersScreen').UsersScreen,
      ...organizationScreenOptions,
    },
    {
      name: 'UserEditor',
      path: 'users/edit',
      getComponent: () => require('./UserEditorScreen').UserEditorScreen,
      ...organizationScreenOptions,
    },
    {
      name: 'UserImport',
      path: 'users/import',
      getComponent: () => require('./ImportScreen').ImportScreen,
      ...projectScreenOptions,
    },
    {
      name: 'Onboarding',
      path: 'users/onboarding',
      getComponent: () => require('./OnboardingScreen').OnboardingScreen,
      ...projectScreenOptions,
    },
    {
      name: 'User',
      path: 'users/:userId',
      getComponent: () => require('./UserScreen').UserScreen,
      ...organizationScreenOptions,
    },
    {
      name: 'Permissions',
      path: 'permissions',
      getComponent: () => require('./PermissionsScreen').PermissionsScreen,
      ...organizationScreenOptions,
    },
  ],
  menuItems: [
    {
      section: 'organization',
      title: t('users.title'),
      subtitle: t('users.menuSubtitle'),
      icon: 'account-multiple-outline',
      route: 'Users',
      permissions,
    },
    {
      section: 'organization',
      title: t('users.permissions.title'),
      subtitle: t('users.permissions.menuSubtitle'),
      icon: 'shield-key-outline',
      route: 'Permissions',
      permissions,
    },
  ],
  Overlay: UserRefresher,
};
