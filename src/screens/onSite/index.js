import { t } from '../../i18n';
import { OnSiteOverlay } from './OnSiteOverlay';

const permissions = ['presence.view'];

export const onSiteFeature = {
  screens: [
    {
      name: 'OnSite',
      path: 'on-site',
      getComponent: () => require('./OnSiteScreen').OnSiteScreen,
      permissions,
      tab: { title: t('onSite.title'), icon: 'map-marker-radius', audience: 'staff' },
    },
    {
      name: 'RollCall',
      path: 'roll-call',
      getComponent: () => require('./rollCall/RollCallScreen').RollCallScreen,
      permissions,
    },
  ],
  menuItems: [
    {
      section: 'project',
      title: t('onSite.rollCall.title'),
      subtitle: t('onSite.rollCall.menuSubtitle'),
      icon: 'exit-run',
      route: 'RollCall',
      permissions,
    },
  ],
  Overlay: OnSiteOverlay,
};
