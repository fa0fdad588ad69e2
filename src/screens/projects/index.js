import { ProjectPickerScreen } from './ProjectPickerScreen';

export const projectsFeature = {
  screens: [{ name: 'SwitchProject', path: 'projects', component: ProjectPickerScreen }],
};
