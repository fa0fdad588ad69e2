import { createGridRows, getCellStatus, sumCells } from './boardRows';

const roles = [{ id: 'bar' }, { id: 'gate' }];
const days = ['2027-07-09', '2027-07-10'];
const createShift = (id, day) => ({ id, day, job_role_id: 'bar' });

function listGridLines(shifts, hasMore) {
  return createGridRows({ roles, days, cells: [], shifts, hasMore }).map(
    (row) => row.shifts?.map((shift) => shift?.id ?? null) ?? row.id,
  );
}

test.each([
  ['finalized', { finalized_count: 2, assigned_count: 4 }],
  ['open', { open_count: 2 }],
  ['partial', { finalized_count: 1, open_count: 1, assigned_count: 2 }],
])('a matrix cell is %s with %j', (expectedStatus, counts) => {
  expect(getCellStatus({ ...sumCells([]), ...counts })).toBe(expectedStatus);
});

test("a role gets one line for each of its busiest day's shifts, and at least one", () => {
  const shifts = [createShift('a', days[0]), createShift('b', days[1]), createShift('c', days[1])];

  expect(listGridLines(shifts, false)).toEqual([
    'bar',
    ['a', 'b'],
    [null, 'c'],
    'gate',
    [null, null],
  ]);
});

test('a role whose shifts may be on a later page is not shown as empty', () => {
  expect(listGridLines([createShift('a', days[0])], true)).toEqual(['bar', ['a', null]]);
});

test('a shift that arrives on two pages appears once', () => {
  const shift = createShift('a', days[0]);

  expect(listGridLines([shift, shift], true)).toEqual(['bar', ['a', null]]);
});
