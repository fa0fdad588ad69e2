import { t } from '../../i18n';
import { recordKinds } from './recordKinds';

const forPlanners = { permissions: ['schedule.edit'] };
const forAdmins = { permissions: ['projects.manage'] };

export const setupFeature = {
  screens: [
    {
      name: 'RolesAndPosts',
      path: 'setup',
      getComponent: () => require('./RolesAndPostsScreen').RolesAndPostsScreen,
      ...forPlanners,
    },
    {
      name: 'RoleEditor',
      path: 'setup/role',
      getComponent: () => require('./RoleEditorScreen').RoleEditorScreen,
      ...forPlanners,
    },
    {
      name: 'PostEditor',
      path: 'setup/post',
      getComponent: () => require('./PostEditorScreen').PostEditorScreen,
      ...forPlanners,
    },
    {
      name: 'Shows',
      path: 'setup/shows',
      getComponent: () => require('./ShowsScreen').ShowsScreen,
      ...forPlanners,
    },
    {
      name: 'ShowEditor',
      path: 'setup/show',
      getComponent: () => require('./ShowEditorScreen').ShowEditorScreen,
      ...forPlanners,
    },
    {
      name: 'Companies',
      path: 'setup/companies',
      getComponent: () => require('./CompaniesScreen').CompaniesScreen,
      ...forAdmins,
    },
    {
      name: 'CompanyEditor',
      path: 'setup/company',
      getComponent: () => require('./CompanyEditorScreen').CompanyEditorScreen,
      ...forAdmins,
    },
    {
      name: 'DayPhases',
      path: 'setup/days',
      getComponent: () => require('./DayPhasesScreen').DayPhasesScreen,
      ...forAdmins,
    },
  ],
  menuItems: [
    {
      section: 'setup',
      title: t('setup.rolesAndPosts'),
      subtitle: t('setup.rolesAndPostsSummary'),
      icon: recordKinds.role.icon,
      route: 'RolesAndPosts',
      ...forPlanners,
    },
    {
      section: 'setup',
      title: t('setup.show.list'),
      subtitle: t('setup.show.summary'),
      icon: recordKinds.show.icon,
      route: 'Shows',
      ...forPlanners,
    },
    {
      section: 'setup',
      title: t('setup.days.title'),
      subtitle: t('setup.days.summary'),
      icon: 'calendar-range-outline',
      route: 'DayPhases',
      ...forAdmins,
    },
    {
      section: 'setup',
      title: t('setup.company.list'),
      subtitle: t('setup.company.summary'),
      icon: recordKinds.company.icon,
      route: 'Companies',
      ...forAdmins,
    },
  ],
};
