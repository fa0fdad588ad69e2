import { t } from '../../i18n';
import { AutoStaffScreen } from './autoStaff/AutoStaffScreen';
import { ProposalScreen } from './autoStaff/ProposalScreen';
import { AvailabilityScreen } from './availability/AvailabilityScreen';
import { TimeOffEditorScreen } from './availability/TimeOffEditorScreen';
import { SkillsScreen } from './skills/SkillsScreen';

const forCrew = { permissions: ['clock.self'] };
const forStaffers = { permissions: ['schedule.staff'] };

export const proposalsFeature = {
  screens: [
    { name: 'Availability', path: 'availability', component: AvailabilityScreen, ...forCrew },
    { name: 'TimeOffEditor', path: 'availability/new', component: TimeOffEditorScreen, ...forCrew },
    { name: 'Skills', path: 'skills', component: SkillsScreen, ...forStaffers },
    { name: 'AutoStaff', path: 'planning/auto-staff', component: AutoStaffScreen, ...forStaffers },
    {
      name: 'StaffingProposal',
      path: 'planning/proposals/:proposalId',
      component: ProposalScreen,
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
      section: 'project',
      title: t('proposals.skills.title'),
      subtitle: t('proposals.skills.summary'),
      icon: 'account-star-outline',
      route: 'Skills',
      ...forStaffers,
    },
  ],
};
