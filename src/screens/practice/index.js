import { t } from '../../i18n';
import { PracticeOverlay } from './PracticeOverlay';

// Every role except kiosk has it.
const permissions = ['clock.self'];

export const practiceFeature = {
  screens: [
    {
      name: 'PracticeTour',
      path: 'practice',
      getComponent: () => require('./PracticeTourScreen').PracticeTourScreen,
      permissions,
      worksWithoutProject: true,
    },
  ],
  menuItems: [
    {
      section: 'account',
      title: t('practice.title'),
      subtitle: t('practice.menuSummary'),
      icon: 'school-outline',
      route: 'PracticeTour',
      permissions,
    },
  ],
  Overlay: PracticeOverlay,
};
