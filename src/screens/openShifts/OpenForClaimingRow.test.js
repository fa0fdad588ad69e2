import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../test/fakeApi';
import { createPage } from '../../../test/fixtures';
import { createBoardRoutes, createShift } from '../../../test/planningFixtures';
import { advanceTime, renderApp } from '../../../test/renderApp';

const UPDATE_ROUTE = 'PUT /shifts/{id}/claiming';
const futureShift = createShift({
  day: '2027-07-10',
  starts_at: '2027-07-10T16:00:00Z',
  ends_at: '2027-07-10T21:00:00Z',
});

function renderStaffing({ shift = futureShift, appRole = 'planner', isOpen = false, routes } = {}) {
  return renderApp({
    appRole,
    route: 'Staffing',
    params: { shiftId: shift.id },
    routes: {
      ...createBoardRoutes([]),
      'GET /shifts/{id}/staffing': { shift, assignees: [], reserved_count: 0 },
      'GET /shifts/{id}/candidates': createPage([]),
      'GET /shifts/{id}/claiming': { is_open: isOpen },
      [UPDATE_ROUTE]: {},
      ...routes,
    },
  });
}

const querySwitch = () => screen.queryByLabelText('Open for claiming');

async function setSwitch(isOn) {
  fireEvent(querySwitch(), 'valueChange', isOn);
  await advanceTime();
}

test.each([false, true])('setting the switch to %s sends that value', async (isOpen) => {
  const { api } = await renderStaffing({ isOpen: !isOpen });

  await setSwitch(isOpen);

  expect(api.listRequests(UPDATE_ROUTE)[0].body).toEqual({ is_open: isOpen });
});

test("a refusal shows the server's message", async () => {
  const refusal = createRefusal(409, 'shift_started', 'This shift has started.');
  await renderStaffing({ routes: { [UPDATE_ROUTE]: refusal } });

  await setSwitch(true);

  expect(screen.getByText('This shift has started.')).toBeOnTheScreen();
});

test('a company manager gets no switch', async () => {
  await renderStaffing({ appRole: 'company_manager' });

  expect(screen.getByText('0 of 3 assigned')).toBeOnTheScreen();
  expect(querySwitch()).toBeNull();
});

test('a shift that has started gets no switch', async () => {
  await renderStaffing({ shift: createShift({ starts_at: '2027-07-09T08:00:00Z' }) });

  expect(screen.getByText('0 of 3 assigned')).toBeOnTheScreen();
  expect(querySwitch()).toBeNull();
});
