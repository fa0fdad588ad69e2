import { t } from '../../i18n';
import { ImportScreen } from './ImportScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PermissionsScreen } from './PermissionsScreen';
import { UserEditorScreen } from './UserEditorScreen';
import { UserRefresher } from './UserRefresher';
import { UserScreen } from './UserScreen';
import { UsersScreen } from './UsersScreen';

const permissions = ['users.manage'];
const ofProject = { permissions };
const ofOrganization = { permissions, worksWithoutProject: true };

export const usersFeature = {
  screens: [
    { name: 'Users', path: 'users', component: UsersScreen, ...ofOrganization },
    { name: 'UserEditor', path: 'users/edit', component: UserEditorScreen, ...ofOrganization },
    { name: 'UserImport', path: 'users/import', component: ImportScreen, ...ofProject },
    { name: 'Onboarding', path: 'users/onboarding', component: OnboardingScreen, ...ofProject },
    { name: 'User', path: 'users/:userId', component: UserScreen, ...ofOrganization },
    { name: 'Permissions', path: 'permissions', component: PermissionsScreen, ...ofOrganization },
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
