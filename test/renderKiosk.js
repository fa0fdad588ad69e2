import { fireEvent, screen } from '@testing-library/react-native';
import { createKioskPin } from '../src/services/kioskPin';
import { SYNC_ROUTE } from './clockApi';
import { createPage, createUser } from './fixtures';
import { advanceTime, pressControl, renderApp } from './renderApp';

export const SEARCH_LABEL = 'Name or badge code';

const createPerson = (name, badgeCode, shiftIds = []) => ({
  user_id: `person-${badgeCode}`,
  display_name: name,
  company_id: 'quayside',
  badge_code: badgeCode,
  shift_ids: shiftIds,
});
const people = [
  createPerson('Zoë Smit', '00417', ['evening']),
  createPerson('Łukasz Wiśniewski', '00418'),
  createPerson('Søren Berg', '00419'),
];
const eveningShift = {
  id: 'evening',
  job_role_id: 'bartender',
  post_id: 'harbour-bar',
  starts_at: '2027-07-09T16:00:00Z',
  ends_at: '2027-07-09T23:00:00Z',
};
export const answerWith =
  (answer) =>
  ({ body }) => ({ results: body.entries.map(({ id }) => ({ id, ...answer })) });

/** Renders the app with a roster of three people. A kiosk account has the stored PIN 2580. */
export function renderKiosk({ zoeClockIn, routes, ...options } = {}) {
  const openEntries = zoeClockIn ? [{ user_id: 'person-00417', clock_in: zoeClockIn }] : [];
  return renderApp({
    appRole: 'kiosk',
    prepareServices: (services) => createKioskPin(services, createUser('kiosk').id).setPin('2580'),
    ...options,
    routes: {
      'GET /roster': createPage(people),
      'GET /roster/shifts': createPage([eveningShift]),
      'GET /roster/open-entries': createPage(openEntries),
      [SYNC_ROUTE]: answerWith({ outcome: 'applied' }),
      ...routes,
    },
  });
}

export async function scanWithKeyboard(text) {
  const field =
    screen.queryByLabelText('Scan the next badge') ?? screen.getByLabelText(SEARCH_LABEL);
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await advanceTime();
}

export async function enterPin(pin) {
  for (const digit of pin) await pressControl(digit);
}
