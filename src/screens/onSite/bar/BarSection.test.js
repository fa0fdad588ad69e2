import { screen } from '@testing-library/react-native';
import { listSentPayloads, SYNC_ROUTE } from '../../../../test/clockApi';
import {
  createCheckInShift,
  createCrewMember,
  getInstant,
  onSiteProjectDetail,
  rosterRoutes,
} from '../../../../test/onSiteFixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../../test/renderApp';

const LIST_ROUTE = 'GET /posts/{id}/check-in-list';
const afternoonShift = createCheckInShift({
  id: 'afternoon',
  show_id: undefined,
  starts_at: getInstant('12:00'),
  ends_at: getInstant('18:00'),
  required: 1,
});
const checkInList = {
  shifts: [afternoonShift, createCheckInShift()],
  crew: [
    createCrewMember('Daan Mulder', {
      shift_id: 'afternoon',
      status: 'present',
      arrived_at: getInstant('11:55'),
    }),
    createCrewMember('Lotte Smit'),
    createCrewMember('Tess Kuiper', { status: 'present', arrived_at: getInstant('17:50') }),
  ],
  unnamed_walk_in_count: 0,
};

function renderBar(options) {
  return renderApp({
    appRole: 'lead',
    route: 'OnSite',
    projectDetail: onSiteProjectDetail,
    ...options,
    routes: {
      ...rosterRoutes,
      [LIST_ROUTE]: checkInList,
      [SYNC_ROUTE]: ({ body }) => ({
        results: body.entries.map(({ id }) => ({ id, outcome: 'applied' })),
      }),
      ...options?.routes,
    },
  });
}

test('a lead lands on the current bar, day and show', async () => {
  await renderBar();

  expect(screen.getByRole('button', { name: 'Bar: Harbour Bar' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Day: Fri 9 July' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show: Neon Tides' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 present')).toBeOnTheScreen();
  expect(screen.queryByText('Daan Mulder')).toBeNull();
});

test('somebody who stays on after their shift counts for the next show', async () => {
  await renderBar();

  await advanceTime(5 * 60_000);

  expect(screen.getByText('2 of 3 present')).toBeOnTheScreen();
  expect(screen.getByText('Daan Mulder')).toBeOnTheScreen();
});

test('people of a shift that is hours away are listed apart', async () => {
  const nightShift = createCheckInShift({
    id: 'night',
    show_id: undefined,
    starts_at: getInstant('22:00'),
  });
  const crew = [createCrewMember('Hugo Bos', { shift_id: 'night', due_at: nightShift.starts_at })];
  const list = { ...checkInList, shifts: [afternoonShift, nightShift], crew };

  await renderBar({ routes: { [LIST_ROUTE]: list } });

  expect(screen.getByRole('heading', { name: /^Later/ })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: /^Coming/ })).toBeNull();
});

test('one tap sends a check-in for the post and shift', async () => {
  const { api } = await renderBar();

  await pressControl('Check in Lotte Smit');

  expect(listSentPayloads(api)).toMatchObject([
    {
      kind: 'check_in',
      user_id: 'Lotte Smit',
      post_id: 'harbour-bar',
      shift_id: 'evening',
      source: 'lead',
    },
  ]);
});

test('an offline check-in counts at once and survives a restart', async () => {
  const { setOnline, restartApp, navigateTo } = await renderBar();
  await setOnline(false);

  await pressControl('Check in Lotte Smit');
  await restartApp();
  await navigateTo('OnSite');

  expect(screen.getByText('2 of 3 present')).toBeOnTheScreen();
  expect(screen.getByText('Saved, will sync')).toBeOnTheScreen();
});

test('undo returns the person to Coming and names the same check-in', async () => {
  const { api, setOnline } = await renderBar();
  await setOnline(false);
  await pressControl('Check in Lotte Smit');

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Check in Lotte Smit' })).toBeOnTheScreen();
  await setOnline(true);
  await advanceTime(5000);
  const [checkIn, undo] = listSentPayloads(api);
  expect(undo).toMatchObject({ kind: 'check_in_undo', id: checkIn.id });
});

test('a check-in that cannot be stored is not confirmed', async () => {
  const { services } = await renderBar();
  services.storage.isFull = true;

  await pressControl('Check in Lotte Smit');

  expect(screen.getByText(/This wasn't saved/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 present')).toBeOnTheScreen();
});

test('a walk-in is found and checked in offline', async () => {
  const { setOnline } = await renderBar();
  await setOnline(false);

  await pressControl('Add walk-in');
  await fillField('Name or badge code', 'zoe');
  await pressControl('Check in Zoë Berg');

  expect(screen.getByText('Quayside Staff · Walk-in')).toBeOnTheScreen();
});

test('closing the bar clocks out everybody present, also those of another show', async () => {
  const { api } = await renderBar();

  await pressControl('Clock all out');
  await pressControl('Clock out');

  expect(listSentPayloads(api)).toMatchObject([
    { kind: 'clock', user_id: 'Daan Mulder', clock_out: expect.any(String) },
    { kind: 'clock', user_id: 'Tess Kuiper', clock_out: expect.any(String) },
  ]);
});

test('a lead marks a no-show from the menu of the person', async () => {
  const { api } = await renderBar({ routes: { 'PUT /assignments/{id}/no-show': {} } });

  await pressControl(/^Lotte Smit/);
  await pressControl('Mark as no-show');

  expect(api.listRequests('PUT /assignments/assignment-Lotte/no-show')).toMatchObject([
    { body: { is_no_show: true } },
  ]);
});

test('the total includes people of other companies', async () => {
  const list = { ...checkInList, shifts: [createCheckInShift({ unnamed_present_count: 2 })] };

  await renderBar({ routes: { [LIST_ROUTE]: list } });

  expect(screen.getByText('3 of 3 present')).toBeOnTheScreen();
  expect(screen.getByText('2 more people from other companies are here.')).toBeOnTheScreen();
});

test('a lead cannot check people in at a post that is not theirs', async () => {
  const membership = { can_clock_all_companies: false, post_ids: ['main-gate'] };

  await renderBar({
    projectDetail: { ...onSiteProjectDetail, membership },
    params: { postId: 'harbour-bar' },
  });

  expect(screen.getByText('Lotte Smit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in Lotte Smit' })).toBeNull();
});

test('the check-in list prints offline', async () => {
  const { services, setOnline } = await renderBar();
  await setOnline(false);

  await pressControl('Print check-in list');

  expect(services.printer.printHtml).toHaveBeenCalledWith(
    expect.stringMatching(/Lotte Smit.*Tess Kuiper.*Checked in · 17:50/s),
    'Check-in list: Harbour Bar',
  );
});

describe('a long list', () => {
  const crew = Array.from({ length: 12 }, (_, index) => createCrewMember(`Person ${index + 1}`));
  const renderLongList = () => renderBar({ routes: { [LIST_ROUTE]: { ...checkInList, crew } } });

  test('a search keeps only the matching names', async () => {
    await renderLongList();

    await fillField('Search', 'person 12');

    expect(screen.getAllByRole('button', { name: /^Check in/ })).toHaveLength(1);
  });

  test('a search hides the summary, to keep the matches above the keyboard', async () => {
    await renderLongList();

    await fillField('Search', 'person 12');

    expect(screen.queryByRole('button', { name: 'Add walk-in' })).toBeNull();
  });

  test('a double press does not check in the person who moves up', async () => {
    const { api } = await renderLongList();

    await pressControl('Check in Person 1');
    await pressControl('Check in Person 2');

    expect(listSentPayloads(api)).toMatchObject([{ user_id: 'Person 1' }]);
  });

  test('the next person can be checked in half a second later', async () => {
    const { api } = await renderLongList();
    await pressControl('Check in Person 1');
    await advanceTime(500);

    await pressControl('Check in Person 2');

    expect(listSentPayloads(api)).toMatchObject([{ user_id: 'Person 1' }, { user_id: 'Person 2' }]);
  });
});

describe('Find people', () => {
  const shortList = { ...checkInList, shifts: [{ ...afternoonShift, required: 3 }] };
  const renderAs = (appRole, list) =>
    renderBar({ appRole, params: { section: 'bars' }, routes: { [LIST_ROUTE]: list } });

  test('a planner opens the shortage of the selected bar', async () => {
    const { services } = await renderAs('planner', shortList);

    await pressControl('Find people');

    expect(services.navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Shortage',
      params: { postId: 'harbour-bar' },
    });
  });

  test('a bar without a shortage does not offer it', async () => {
    await renderAs('planner', { ...checkInList, shifts: [afternoonShift] });

    expect(screen.getByText('1 of 1 present')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Find people' })).toBeNull();
  });

  test('a lead, who cannot staff shifts, is not offered it', async () => {
    await renderAs('lead', shortList);

    expect(screen.getByText('2 short')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Find people' })).toBeNull();
  });
});
