import { countMinutes } from '../../utils/duration';
import { isOpenEntry } from '../../utils/ownEntries';
import { addDays, getWeekStart, listDays } from '../../utils/projectTime';

const sum = (values) => values.reduce((total, value) => total + value, 0);

function sumMinutes({ shifts, entries }) {
  const sumWorked = (items) => sum(items.map((entry) => entry.worked_minutes ?? 0));
  return {
    approved: sumWorked(entries.filter(({ status }) => status === 'approved')),
    inReview: sumWorked(entries.filter(({ status }) => !['approved', 'rejected'].includes(status))),
    planned: sum(shifts.map((shift) => countMinutes(shift.starts_at, shift.ends_at))),
  };
}

/** Returns `{status, minutes}`; `status` is a key of `statuses`, or null for a day off. */
function summarizeDay(schedule) {
  const { approved, inReview, planned } = sumMinutes(schedule);
  const worked = approved + inReview;
  if (schedule.entries.some(isOpenEntry)) return { status: 'working', minutes: planned || worked };
  if (worked > 0) return { status: inReview > 0 ? 'inReview' : 'approved', minutes: worked };
  if (planned > 0) return { status: 'planned', minutes: planned };
  const isRejected = schedule.entries.some(({ status }) => status === 'rejected');
  return { status: isRejected ? 'rejected' : null, minutes: 0 };
}

/**
 * Returns the `approved`, `inReview` and still `planned` minutes of the week from Monday
 * `weekStart`, and its seven `days`. An entry counts on its `day`, also when it ends after midnight.
 */
export function summarizeWeek({ shifts, entries }, weekStart, now) {
  const days = listDays(weekStart, addDays(weekStart, 6));
  const selectDays = (selectedDays) => ({
    shifts: shifts.filter(
      ({ day, ends_at: end }) => selectedDays.includes(day) && Date.parse(end) > now,
    ),
    entries: entries.filter(({ day }) => selectedDays.includes(day)),
  });
  return {
    ...sumMinutes(selectDays(days)),
    days: days.map((day) => ({ day, ...summarizeDay(selectDays([day])) })),
  };
}

/** Returns the Mondays of the first and the last week with a project day, a shift or an entry. */
export function getWeekRange({ shifts, entries }, project) {
  const days = [
    project.start_date,
    project.end_date,
    ...[...shifts, ...entries].map(({ day }) => day),
  ].sort();
  return { firstWeek: getWeekStart(days[0]), lastWeek: getWeekStart(days.at(-1)) };
}
