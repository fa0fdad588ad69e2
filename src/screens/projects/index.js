import { t } from '../../i18n';

const permissions = ['projects.manage'];

export const projectsFeature = {
  screens: [
    {
      name: 'SwitchProject',
      path: 'projects',
      getComponent: () => require('./ProjectPickerScreen').ProjectPickerScreen,
    },
    {
      name: 'NewProject',
      path: 'projects/new',
      getComponent: () => require('./NewProjectScreen').NewProjectScreen,
      permissions,
      worksWithoutProject: true,
    },
    {
      name: 'ProjectEditor',
      path: 'setup/project',
      getComponent: () => require('./ProjectEditorScreen').ProjectEditorScreen,
      permissions,
    },
  ],
  menuItems: [
    {
      section: 'setup',
      title: t('projects.settings'),
      subtitle: t('projects.settingsSummary'),
      icon: 'tent',
      route: 'ProjectEditor',
      permissions,
    },
  ],
};
