import { t } from '../../i18n';

export const settingsFeature = {
  screens: [
    {
      name: 'Settings',
      path: 'settings',
      getComponent: () => require('./SettingsScreen').SettingsScreen,
    },
    {
      name: 'ChangePassword',
      path: 'settings/password',
      getComponent: () => require('./ChangePasswordScreen').ChangePasswordScreen,
    },
    {
      name: 'Privacy',
      path: 'settings/privacy',
      getComponent: () => require('./PrivacyScreen').PrivacyScreen,
    },
  ].map((screen) => ({ ...screen, worksWithoutProject: true })),
  menuItems: [
    {
      section: 'account',
      title: t('settings.title'),
      subtitle: t('settings.menuSubtitle'),
      icon: 'cog-outline',
      route: 'Settings',
    },
  ],
};
