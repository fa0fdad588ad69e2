import { t } from '../../i18n';
import { PendingHandoverCount } from './PendingHandoverCount';

const claiming = ['shifts.claim'];
const staffing = ['schedule.staff'];

export const openShiftsFeature = {
  screens: [
    {
      name: 'OpenShifts',
      path: 'open-shifts',
      getComponent: () => require('./OpenShiftsScreen').OpenShiftsScreen,
      permissions: claiming,
    },
    {
      name: 'Handovers',
      path: 'handovers',
      getComponent: () => require('./HandoversScreen').HandoversScreen,
      permissions: staffing,
    },
    {
      name: 'Shortage',
      path: 'shortage/:postId',
      getComponent: () => require('./ShortageScreen').ShortageScreen,
      permissions: staffing,
    },
  ],
  menuItems: [
    {
      section: 'work',
      title: t('openShifts.title'),
      subtitle: t('openShifts.menuSubtitle'),
      icon: 'hand-back-right-outline',
      route: 'OpenShifts',
      permissions: claiming,
    },
    {
      section: 'project',
      title: t('openShifts.handovers.title'),
      subtitle: t('openShifts.handovers.menuSubtitle'),
      icon: 'swap-horizontal',
      route: 'Handovers',
      Trailing: PendingHandoverCount,
      permissions: staffing,
    },
  ],
};
