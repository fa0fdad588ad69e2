import { t } from '../../i18n';
import { UserRefresher } from './UserRefresher';

const permissions = ['users.manage'];
const ofProject = { permissions };
const ofOrganization = { permissions, worksWithoutProject: true };

export const usersFeature = {
  screens: [
    {
      name: 'Users',
      path: 'users',
      getComponent: () => require('./UsersScreen').UsersScreen,
      ...ofOrganization,
    },
    {
      name: 'UserEditor',
      path: 'users/edit',
      getComponent: () => require('./UserEditorScreen').UserEditorScreen,
      ...ofOrganization,
    },
    {
      name: 'UserImport',
      path: 'users/import',
      getComponent: () => require('./ImportScreen').ImportScreen,
      ...ofProject,
    },
    {
      name: 'Onboarding',
      path: 'users/onboarding',
      getComponent: () => require('./OnboardingScreen').OnboardingScreen,
      ...ofProject,
    },
    {
      name: 'User',
      path: 'users/:userId',
      getComponent: () => require('./UserScreen').UserScreen,
      ...ofOrganization,
    },
    {
      name: 'Permissions',
      path: 'permissions',
      getComponent: () => require('./PermissionsScreen').PermissionsScreen,
      ...ofOrganization,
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
