import { t } from '../../i18n';

const forCrew = { permissions: ['clock.self'] };
const forStaffers = { permissions: ['schedule.staff'] };

export const proposalsFeature = {
  screens: [
    {
      name: 'Availability',
      path: 'availability',
      getComponent: () => require('./availability/AvailabilityScreen').AvailabilityScreen,
      ...forCrew,
    },
    {
      name: 'TimeOffEditor',
      path: 'availability/new',
      getComponent: () => require('./availability/TimeOffEditorScreen').TimeOffEditorScreen,
      ...forCrew,
    },
    {
      name: 'Skills',
      path: 'skills',
      getComponent: () => require('./skills/SkillsScreen').SkillsScreen,
      ...forStaffers,
    },
    {
      name: 'AutoStaff',
      path: 'planning/auto-staff',
      getComponent: () => require('./autoStaff/AutoStaffScreen').AutoStaffScreen,
      ...forStaffers,
    },
    {
      name: 'StaffingProposal',
      path: 'planning/proposals/:proposalId',
      getComponent: () => require('./autoStaff/ProposalScreen').ProposalScreen,
      ...forStaffers,
    },
  ],
  menuItems: [
    {
      section: 'work',
      title: t('proposals.availability.title'),
      subtitle: t('proposals.availability.summary'),
      icon: 'calendar-remove-outline',
      route: 'Availability',
      ...forCrew,
    },
    {
      section: 'setup',
      title: t('proposals.skills.title'),
      subtitle: t('proposals.skills.summary'),
      icon: 'account-star-outline',
      route: 'Skills',
      ...forStaffers,
    },
  ],
};
