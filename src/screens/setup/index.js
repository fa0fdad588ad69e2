import { t } from '../../i18n';
import { CompaniesScreen } from './CompaniesScreen';
import { CompanyEditorScreen } from './CompanyEditorScreen';
import { DayPhasesScreen } from './DayPhasesScreen';
import { PostEditorScreen } from './PostEditorScreen';
import { recordKinds } from './recordKinds';
import { RoleEditorScreen } from './RoleEditorScreen';
import { RolesAndPostsScreen } from './RolesAndPostsScreen';
import { ShowEditorScreen } from './ShowEditorScreen';
import { ShowsScreen } from './ShowsScreen';

const forPlanners = { permissions: ['schedule.edit'] };
const forAdmins = { permissions: ['projects.manage'] };

export const setupFeature = {
  screens: [
    { name: 'RolesAndPosts', path: 'setup', component: RolesAndPostsScreen, ...forPlanners },
    { name: 'RoleEditor', path: 'setup/role', component: RoleEditorScreen, ...forPlanners },
    { name: 'PostEditor', path: 'setup/post', component: PostEditorScreen, ...forPlanners },
    { name: 'Shows', path: 'setup/shows', component: ShowsScreen, ...forPlanners },
    { name: 'ShowEditor', path: 'setup/show', component: ShowEditorScreen, ...forPlanners },
    { name: 'Companies', path: 'setup/companies', component: CompaniesScreen, ...forAdmins },
    { name: 'CompanyEditor', path: 'setup/company', component: CompanyEditorScreen, ...forAdmins },
    { name: 'DayPhases', path: 'setup/days', component: DayPhasesScreen, ...forAdmins },
  ],
  menuItems: [
    {
      section: 'project',
      title: t('setup.rolesAndPosts'),
      subtitle: t('setup.rolesAndPostsSummary'),
      icon: recordKinds.role.icon,
      route: 'RolesAndPosts',
      ...forPlanners,
    },
    {
      section: 'project',
      title: t('setup.show.list'),
      subtitle: t('setup.show.summary'),
      icon: recordKinds.show.icon,
      route: 'Shows',
      ...forPlanners,
    },
    {
      section: 'project',
      title: t('setup.days.title'),
      subtitle: t('setup.days.summary'),
      icon: 'calendar-range-outline',
      route: 'DayPhases',
      ...forAdmins,
    },
    {
      section: 'project',
      title: t('setup.company.list'),
      subtitle: t('setup.company.summary'),
      icon: recordKinds.company.icon,
      route: 'Companies',
      ...forAdmins,
    },
  ],
};
