import { t } from '../../i18n';
import { KioskProjectSelector } from './KioskProjectSelector';
import { KioskScreen } from './KioskScreen';
import { StartKioskScreen } from './StartKioskScreen';

const KIOSK_PERMISSIONS = ['clock.others'];

export const kioskFeature = {
  screens: [
    {
      name: 'StartKiosk',
      path: 'start-kiosk',
      component: StartKioskScreen,
      permissions: KIOSK_PERMISSIONS,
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
  ],
  Overlay: KioskProjectSelector,
};
