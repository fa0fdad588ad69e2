// A time value is `{dayOffset, time, occurrence, sourceInstant}`: a wall time on the entry's day plus
// dayOffset, which of a repeated hour's two instants is meant, and the instant that it was read from.
import { t } from '../../../i18n';
import { MINUTE_MS } from '../../../utils/duration';
import { addDays, countDaysBetween, findInstants, getWallTime } from '../../../utils/projectTime';

const EMPTY_VALUE = { dayOffset: 0, time: '', occurrence: null, sourceInstant: null };

const getMinute = (instant) => Math.floor(Date.parse(instant) / MINUTE_MS);

export function createTimeValue(instant, day, timeZone) {
  if (!instant) return EMPTY_VALUE;
  const wallTime = getWallTime(instant, timeZone);
  const minutes = findInstants(wallTime.day, wallTime.time, timeZone).map(getMinute);
  return {
    dayOffset: countDaysBetween(day, wallTime.day),
    time: wallTime.time,
    occurrence: minutes.indexOf(getMinute(instant)),
    sourceInstant: instant,
  };
}

/** Returns `{value, instant, isRepeated, error}`. A time that names its source's minute keeps its seconds. */
function resolveTimeValue(value, day, timeZone) {
  if (!value.time) return { value };
  const instants = findInstants(addDays(day, value.dayOffset), value.time, timeZone);
  if (instants.length === 0) {
    return { value, error: t('common.nonexistentTime', { time: value.time }) };
  }
  const isRepeated = instants.length > 1;
  const instant = isRepeated ? instants[value.occurrence] : instants[0];
  const isSourceMinute = instant && getMinute(instant) === getMinute(value.sourceInstant);
  return { value, isRepeated, instant: isSourceMinute ? value.sourceInstant : instant };
}

/**
 * Resolves `clock_in` and `clock_out`, each from its value in `edits` or, while that is null, from
 * its instant in `initialTimes`.
 */
export function resolveTimes(edits, { initialTimes, timeZone }) {
  const [clockIn, clockOut] = ['clock_in', 'clock_out'].map((field) => {
    const value = edits[field] ?? createTimeValue(initialTimes[field], edits.day, timeZone);
    return resolveTimeValue(value, edits.day, timeZone);
  });
  if (Date.parse(clockOut.instant) < Date.parse(clockIn.instant)) {
    clockOut.error = t('hours.outBeforeIn');
  }
  return { clock_in: clockIn, clock_out: clockOut };
}

/**
 * Returns `clockOut` at `time`, on the first day that puts it after `clockIn`. An entry that lasts
 * a day or more keeps its day.
 */
export function changeClockOutTime(clockOut, time, clockIn) {
  const changed = { ...clockOut, time, occurrence: null };
  const getRolledOffset = (wallTime) => clockIn.dayOffset + (wallTime < clockIn.time ? 1 : 0);
  const isLongEntry = clockOut.time && clockOut.dayOffset > getRolledOffset(clockOut.time);
  return isLongEntry ? changed : { ...changed, dayOffset: getRolledOffset(time) };
}
