import { t } from '../../i18n';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature = {
  screens: [
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    { name: 'ChangePassword', path: 'settings/password', component: ChangePasswordScreen },
    { name: 'Privacy', path: 'settings/privacy', component: PrivacyScreen },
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
