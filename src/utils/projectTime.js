// Every conversion between instants and a project's wall clock. A day is 'YYYY-MM-DD', a time is
// 'HH:MM', and an instant is an ISO string, a Date or epoch milliseconds.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from '../i18n';
import { getUtcOffset, getUtcOffsetMs } from './utcOffset';

const DAY_MS = 24 * 60 * 60 * 1000;

const DAY_PATTERNS = {
  weekday: 'EEE',
  dayOfMonth: 'd',
  month: 'MMMM',
  short: 'EEE d',
  compact: 'EEE d MMM',
  medium: 'EEE d MMMM',
  long: 'EEEE d MMMM',
  dayMonth: 'd MMM',
  full: 'd MMMM yyyy',
};

/**
 * Returns `{day, time}` as clocks in `timeZone` show them. It adds the offset itself, because
 * formatInTimeZone is an hour off when the wall time falls in the device's own clock change.
 */
export function getWallTime(instant, timeZone) {
  const instantMs = new Date(instant).getTime();
  const text = new Date(instantMs + getUtcOffsetMs(instantMs, timeZone)).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export function formatTime(instant, timeZone) {
  return getWallTime(instant, timeZone).time;
}

export function getDay(instant, timeZone) {
  return getWallTime(instant, timeZone).day;
}

/** Returns the festival day of `instant`: until the project's day end, the night is yesterday's. */
export function getProjectDay(instant, project) {
  const { day, time } = getWallTime(instant, project.time_zone);
  return time < project.day_end_time ? addDays(day, -1) : day;
}

/** Returns the day of the project that is nearest to `instant`. */
export function getNearestProjectDay(instant, project) {
  return [project.start_date, getProjectDay(instant, project), project.end_date].sort()[1];
}

/**
 * Returns, in order, the ISO instants at which clocks in `timeZone` show `time` on `day`: none
 * inside a forward clock change, two inside a backward one, and otherwise one.
 */
export function findInstants(day, time, timeZone) {
  const wallMs = Date.parse(`${day}T${time}:00Z`);
  const getOffsetMs = (instantMs) => getUtcOffsetMs(instantMs, timeZone);
  const offsets = new Set([getOffsetMs(wallMs - DAY_MS), getOffsetMs(wallMs + DAY_MS)]);
  return [...offsets]
    .filter((offsetMs) => getOffsetMs(wallMs - offsetMs) === offsetMs)
    .map((offsetMs) => new Date(wallMs - offsetMs).toISOString());
}

/** Returns `{day, time, occurrence}`; `occurrence` is 1 for the second pass of a repeated hour. */
export function splitInstant(instant, timeZone) {
  const { day, time } = getWallTime(instant, timeZone);
  const [, secondInstant] = findInstants(day, time, timeZone);
  const isSecond = secondInstant !== undefined && new Date(instant) >= new Date(secondInstant);
  return { day, time, occurrence: isSecond ? 1 : 0 };
}

/** Reverses splitInstant. A time that a clock change skips has no `instant`. */
export function resolveWallTime({ day, time, occurrence }, timeZone) {
  const instants = findInstants(day, time, timeZone);
  return { day, instant: instants[occurrence] ?? instants[0], isRepeated: instants.length > 1 };
}

/** Returns noon of `day` in the device's zone, which no clock change moves to another date. */
function toCalendarDate(day) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export function addDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDay, lastDay) {
  return differenceInCalendarDays(toCalendarDate(lastDay), toCalendarDate(firstDay));
}

export function listDays(firstDay, lastDay) {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}

/** Returns the Monday of the week of `day`. */
export function getWeekStart(day) {
  return addDays(day, -((toCalendarDate(day).getDay() + 6) % 7));
}

/** `style` is a key of DAY_PATTERNS. */
export function formatDay(day, style = 'medium') {
  return format(toCalendarDate(day), DAY_PATTERNS[style]);
}

/** Returns "5–14 July", or "28 Jun – 3 Jul" across months. */
export function formatDayRange(firstDay, lastDay) {
  const last = `${formatDay(lastDay, 'dayOfMonth')} ${formatDay(lastDay, 'month')}`;
  if (firstDay === lastDay) return last;
  return firstDay.slice(0, 7) === lastDay.slice(0, 7)
    ? `${formatDay(firstDay, 'dayOfMonth')}–${last}`
    : `${formatDay(firstDay, 'dayMonth')} – ${formatDay(lastDay, 'dayMonth')}`;
}

/** Returns "18:00–02:00", with the number of midnights in between as `dayOffset`. */
export function getTimeRange(start, end, timeZone) {
  const startWallTime = getWallTime(start, timeZone);
  const endWallTime = getWallTime(end, timeZone);
  return {
    text: `${startWallTime.time}–${endWallTime.time}`,
    dayOffset: countDaysBetween(startWallTime.day, endWallTime.day),
  };
}

/** Returns "18:00–02:00 +1", for plain strings. Screens use <TimeRange>. */
export function formatTimeRange(start, end, timeZone) {
  const { text, dayOffset } = getTimeRange(start, end, timeZone);
  return dayOffset > 0 ? `${text} +${dayOffset}` : text;
}

/** Returns "Amsterdam time". */
export function formatZoneName(timeZone) {
  return t('common.zoneTime', { city: timeZone.split('/').pop().replaceAll('_', ' ') });
}

/** Returns "UTC+02:00". */
export function formatUtcOffset(instant, timeZone) {
  return `UTC${getUtcOffset(new Date(instant).getTime(), timeZone)}`;
}
