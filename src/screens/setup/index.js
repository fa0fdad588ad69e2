import { RoleEditorScreen } from './RoleEditorScreen';

export const setupFeature = {
  screens: [
    {
      name: 'RoleEditor',
      path: 'setup/role',
      component: RoleEditorScreen,
      permissions: ['schedule.edit'],
    },
  ],
};
