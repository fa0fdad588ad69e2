import { createResponse } from './fakeApi';
import { createPage } from './fixtures';
import { pressControl, renderApp } from './renderApp';

export const zoe = {
  id: 'zoe',
  display_name: 'Zoë Brandsma',
  app_role: 'crew',
  active: true,
  email: 'zoe@example.org',
  badge_code: '00417',
  company_id: 'tapline',
  sign_in_state: 'has_password',
  memberships: [
    {
      project_id: 'project',
      project_name: 'Harbour Lights 2027',
      company_id: 'tapline',
      company_name: 'Tapline Crew',
      can_clock_all_companies: false,
      post_ids: [],
      upcoming_shift_count: 2,
    },
  ],
};

const userRoutes = {
  'GET /users': ({ query }) => createPage(query.search ? [] : [zoe]),
  'GET /users/zoe': zoe,
  'POST /users': createResponse(201, zoe),
  'PATCH /users/{id}': zoe,
};

export const openScreen = (route, params, routes) =>
  renderApp({ route, params, routes: { ...userRoutes, ...routes } });

export async function chooseOption(fieldLabel, optionLabel) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await pressControl(new RegExp(`^${optionLabel}`), 'radio');
}
