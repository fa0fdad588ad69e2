import { format, getTimezoneOffset } from 'date-fns-tz';
import { MINUTE_MS } from './duration';

// Clocks change only on a quarter hour, so one lookup serves every instant inside it.
const CACHE_STEP_MS = 15 * MINUTE_MS;

// Hermes accepts only the names that the system lists, and older systems list these former ones.
const FORMER_ZONE_NAMES = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const offsetByKey = new Map();

function lookUpOffset(instantMs, timeZone) {
  try {
    return format(instantMs, 'xxx', { timeZone });
  } catch (error) {
    if (!FORMER_ZONE_NAMES[timeZone]) throw error;
    return lookUpOffset(instantMs, FORMER_ZONE_NAMES[timeZone]);
  }
}

/** Returns "+02:00". Throws a RangeError for a `timeZone` that the device lacks. */
export function getUtcOffset(instantMs, timeZone) {
  const key = `${timeZone} ${Math.floor(instantMs / CACHE_STEP_MS)}`;
  if (!offsetByKey.has(key)) offsetByKey.set(key, lookUpOffset(instantMs, timeZone));
  return offsetByKey.get(key);
}

export function getUtcOffsetMs(instantMs, timeZone) {
  // Given a zone name instead, getTimezoneOffset would read its date as a wall time.
  return getTimezoneOffset(getUtcOffset(instantMs, timeZone));
}
