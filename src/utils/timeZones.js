import { rawTimeZones } from '@vvo/tzdb';
import { joinDetails } from './joinDetails';
import { getWallTime } from './projectTime';

const FALLBACK_TIME_ZONE = 'UTC';

/** Returns the listed IANA name of the device's zone, which the device may know by an alias. */
export function getDeviceTimeZone() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const listedZone =
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone));
  if (!listedZone) return FALLBACK_TIME_ZONE;
  return isSupportedTimeZone(listedZone.name) ? listedZone.name : timeZone;
}

/** Returns whether this device can show times in `timeZone`; an old one lacks recent names. */
export function isSupportedTimeZone(timeZone) {
  try {
    getWallTime(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns SelectField options that a search for a city, country or zone name finds. */
export function listTimeZoneOptions(selectedZone) {
  const options = rawTimeZones
    .map(({ name, countryName, mainCities }) => ({
      value: name,
      label: name.replaceAll('_', ' '),
      description: joinDetails(countryName, mainCities.join(', ')),
    }))
    .sort((first, second) => (first.value < second.value ? -1 : 1));
  const selected = options.find(({ value }) => value === selectedZone);
  return [
    selected ?? { value: selectedZone, label: selectedZone },
    ...options.filter((option) => option !== selected),
  ];
}
