import { project } from '../../test/fixtures';
import { countMinutes } from './duration';
import {
  findInstants,
  formatDayRange,
  formatTime,
  formatTimeRange,
  getProjectDay,
  getWeekStart,
} from './projectTime';

const ZONE = 'Europe/Amsterdam';

test('a time shows in the project zone, not in the device zone', () => {
  expect(formatTime('2027-07-11T21:30:00Z', ZONE)).toBe('23:30');
});

test("a time inside the device's own clock change is not moved", () => {
  expect(formatTime('2027-03-14T01:30:00Z', ZONE)).toBe('02:30');
});

test.each([
  ['Europe/Amsterdam', '2027-03-28T01:00:00Z', '01:59', '03:00'],
  ['America/St_Johns', '2027-11-07T04:30:00Z', '01:59', '01:00'],
  ['Australia/Lord_Howe', '2027-10-02T15:30:00Z', '01:59', '02:30'],
])('clocks in %s change at %s from %s to %s', (zone, change, expectedBefore, expectedAfter) => {
  expect(formatTime(Date.parse(change) - 1, zone)).toBe(expectedBefore);
  expect(formatTime(change, zone)).toBe(expectedAfter);
});

test('a device that knows a zone only by its former name shows its times', () => {
  const { DateTimeFormat } = Intl;
  const constructor = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locale, options);
  });

  const time = formatTime('2027-07-11T12:00:00Z', 'Asia/Kolkata');
  constructor.mockRestore();

  expect(time).toBe('17:30');
});

test('an unknown zone is refused', () => {
  expect(() => formatTime('2027-07-11T12:00:00Z', 'Europe/Atlantis')).toThrow(RangeError);
});

test('a time inside a forward clock change has no instant', () => {
  expect(findInstants('2027-03-28', '02:30', ZONE)).toEqual([]);
});

test('a time inside a backward clock change has two instants, in order', () => {
  expect(findInstants('2027-10-31', '02:30', ZONE)).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ]);
});

test.each([
  ['2027-03-27', '2027-03-28', 420],
  ['2027-10-30', '2027-10-31', 540],
])('22:00 on %s to 06:00 on %s lasts %i minutes', (startDay, endDay, expectedMinutes) => {
  const [start] = findInstants(startDay, '22:00', ZONE);
  const [end] = findInstants(endDay, '06:00', ZONE);

  expect(countMinutes(start, end)).toBe(expectedMinutes);
});

test('a range that ends at midnight is marked as the next day', () => {
  expect(formatTimeRange('2027-07-09T16:00:00Z', '2027-07-09T22:00:00Z', ZONE)).toBe(
    '18:00–00:00 +1',
  );
});

test('the night belongs to the previous day until the day end', () => {
  expect(getProjectDay('2027-07-10T03:59:00Z', project)).toBe('2027-07-09');
  expect(getProjectDay('2027-07-10T04:00:00Z', project)).toBe('2027-07-10');
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-07-11')).toBe('2027-07-05');
});

test('a day range names the month once when it can', () => {
  expect(formatDayRange('2027-07-05', '2027-07-14')).toBe('5–14 July');
  expect(formatDayRange('2027-06-28', '2027-07-03')).toBe('28 Jun – 3 Jul');
});
