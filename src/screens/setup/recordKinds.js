/**
 * The records of project set-up. `name` is the key of their text in setup.json, and `idParam` the
 * parameter of their `editorRoute`.
 */
export const recordKinds = {
  role: {
    name: 'role',
    path: '/job-roles',
    icon: 'account-hard-hat-outline',
    editorRoute: 'RoleEditor',
    idParam: 'jobRoleId',
  },
  post: {
    name: 'post',
    path: '/posts',
    icon: 'map-marker-outline',
    editorRoute: 'PostEditor',
    idParam: 'postId',
  },
  company: {
    name: 'company',
    path: '/companies',
    icon: 'domain',
    editorRoute: 'CompanyEditor',
    idParam: 'companyId',
  },
  show: {
    name: 'show',
    path: '/shows',
    icon: 'microphone-variant',
    editorRoute: 'ShowEditor',
    idParam: 'showId',
  },
};

export const postTypeIcons = {
  bar: 'glass-mug-variant',
  gate: 'boom-gate-outline',
  stage: 'microphone-variant',
  other: 'map-marker-outline',
};
