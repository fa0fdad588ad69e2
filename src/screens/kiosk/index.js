import { t } from '../../i18n';
import { DevicesScreen } from './DevicesScreen';
import { KioskProjectSelector } from './KioskProjectSelector';
import { KioskScreen } from './KioskScreen';
import { StartKioskScreen } from './StartKioskScreen';

const KIOSK_PERMISSIONS = ['clock.others'];
const DEVICES_PERMISSIONS = ['hours.approve', 'hours.correct'];

export const kioskFeature = {
  screens: [
    {
      name: 'StartKiosk',
      path: 'start-kiosk',
      component: StartKioskScreen,
      permissions: KIOSK_PERMISSIONS,
    },
    {
      name: 'Devices',
      path: 'devices',
      component: DevicesScreen,
      permissions: DEVICES_PERMISSIONS,
    },
  ],
  kioskScreens: [{ name: 'Kiosk', path: 'kiosk', component: KioskScreen }],
  menuItems: [
    {
      section: 'work',
      title: t('kiosk.start.title'),
      subtitle: t('kiosk.start.menuSubtitle'),
      icon: 'tablet-cellphone',
      route: 'StartKiosk',
      permissions: KIOSK_PERMISSIONS,
    },
    {
      section: 'project',
      title: t('kiosk.devices.title'),
      subtitle: t('kiosk.devices.menuSubtitle'),
      icon: 'cloud-sync-outline',
      route: 'Devices',
      permissions: DEVICES_PERMISSIONS,
    },
  ],
  Overlay: KioskProjectSelector,
};
