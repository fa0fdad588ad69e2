import { t } from '../../i18n';
import { ClockScreen } from './ClockScreen';
import { SyncFailureBanner } from './SyncFailureBanner';
import { SyncStatusScreen } from './SyncStatusScreen';

export const clockFeature = {
  screens: [
    {
      name: 'Clock',
      path: 'clock',
      component: ClockScreen,
      permissions: ['clock.self'],
      tab: { title: t('clock.title'), icon: 'clock', audience: 'crew' },
    },
    { name: 'SyncStatus', path: 'sync', component: SyncStatusScreen, worksWithoutProject: true },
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
