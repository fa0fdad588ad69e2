import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from '../i18n';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the elapsed minutes, rounded half up as the server rounds worked minutes. */
export function countMinutes(start, end) {
  return differenceInMinutes(end, start, { roundingMethod: 'round' });
}

/** Returns 425 as `{hours: '7', minutes: '05'}`. */
export function splitDuration(totalMinutes) {
  return {
    hours: String(Math.floor(totalMinutes / 60)),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  };
}

/** Returns "7h 05m". */
export function formatDuration(totalMinutes) {
  return t('common.duration', splitDuration(totalMinutes));
}

/** Returns "12 minutes ago". */
export function formatAge(instant, now) {
  return new Date(now) - new Date(instant) < MINUTE_MS
    ? t('common.justNow')
    : formatDistanceStrict(instant, now, { addSuffix: true });
}
