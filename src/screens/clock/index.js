import { t } from '../../i18n';
import { SyncFailureBanner } from './SyncFailureBanner';

export const clockFeature = {
  screens: [
    {
      name: 'Clock',
      path: 'clock',
      getComponent: () => require('./ClockScreen').ClockScreen,
      permissions: ['clock.self'],
      tab: { title: t('clock.title'), icon: 'clock', audience: 'crew' },
    },
    {
      name: 'SyncStatus',
      path: 'sync',
      getComponent: () => require('./SyncStatusScreen').SyncStatusScreen,
      worksWithoutProject: true,
    },
  ],
  menuItems: [
    {
      section: 'work',
      title: t('clock.title'),
      icon: 'clock-outline',
      route: 'Clock',
      permissions: ['clock.self'],
      audience: 'staff',
    },
    {
      section: 'work',
      title: t('clock.sync.title'),
      icon: 'cloud-sync-outline',
      route: 'SyncStatus',
    },
  ],
  Overlay: SyncFailureBanner,
};
