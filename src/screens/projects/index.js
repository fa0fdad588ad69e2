import { t } from '../../i18n';
import { NewProjectScreen } from './NewProjectScreen';
import { ProjectEditorScreen } from './ProjectEditorScreen';
import { ProjectPickerScreen } from './ProjectPickerScreen';

const permissions = ['projects.manage'];

export const projectsFeature = {
  screens: [
    { name: 'SwitchProject', path: 'projects', component: ProjectPickerScreen },
    {
      name: 'NewProject',
      path: 'projects/new',
      component: NewProjectScreen,
      permissions,
      worksWithoutProject: true,
    },
    { name: 'ProjectEditor', path: 'setup/project', component: ProjectEditorScreen, permissions },
  ],
  menuItems: [
    {
      section: 'project',
      title: t('projects.settings'),
      subtitle: t('projects.settingsSummary'),
      icon: 'tent',
      route: 'ProjectEditor',
      permissions,
    },
  ],
};
