import { formatDay, getDay, getWallTime } from './projectTime';

/** Returns "13:55" for today, and "Thu 8, 13:55" for another day. */
export function formatRecentTime(instant, now, timeZone) {
  const { day, time } = getWallTime(instant, timeZone);
  return day === getDay(now, timeZone) ? time : `${formatDay(day, 'short')}, ${time}`;
}
