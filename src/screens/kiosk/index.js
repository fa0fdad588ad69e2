import { t } from '../../i18n';
import { KioskProjectSelector } from './KioskProjectSelector';

const KIOSK_PERMISSIONS = ['clock.others'];
const DEVICES_PERMISSIONS = ['hours.approve', 'hours.correct'];

export const kioskFeature = {
  screens: [
    {
      name: 'StartKiosk',
      path: 'start-kiosk',
      getComponent: () => require('./StartKioskScreen').StartKioskScreen,
      permissions: KIOSK_PERMISSIONS,
    },
    {
      name: 'Devices',
      path: 'devices',
      getComponent: () => require('./DevicesScreen').DevicesScreen,
      permissions: DEVICES_PERMISSIONS,
    },
  ],
  kioskScreens: [
    { name: 'Kiosk', path: 'kiosk', getComponent: () => require('./KioskScreen').KioskScreen },
  ],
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
