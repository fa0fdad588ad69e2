import { t } from '../../i18n';
import { HandoversScreen } from './HandoversScreen';
import { OpenShiftsScreen } from './OpenShiftsScreen';
import { PendingHandoverCount } from './PendingHandoverCount';
import { ShortageScreen } from './ShortageScreen';

const claiming = ['shifts.claim'];
const staffing = ['schedule.staff'];

export const openShiftsFeature = {
  screens: [
    { name: 'OpenShifts', path: 'open-shifts', component: OpenShiftsScreen, permissions: claiming },
    { name: 'Handovers', path: 'handovers', component: HandoversScreen, permissions: staffing },
    {
      name: 'Shortage',
      path: 'shortage/:postId',
      component: ShortageScreen,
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
