import { findInstants, getWallTime } from '../../utils/projectTime';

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
