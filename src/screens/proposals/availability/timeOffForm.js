import { t } from '../../../i18n';
import { addDays, findInstants } from '../../../utils/projectTime';

/** In some zones a clock change skips midnight. */
function findDayStart(day, timeZone) {
  return findInstants(day, '00:00', timeZone)[0] ?? findInstants(day, '01:00', timeZone)[0];
}

/** Returns the API's times. A repeated time counts in its wider sense; a skipped one is undefined. */
function resolvePeriod(values, timeZone) {
  if (values.isAllDay) {
    return {
      starts_at: findDayStart(values.firstDay, timeZone),
      ends_at: findDayStart(addDays(values.lastDay, 1), timeZone),
    };
  }
  return {
    starts_at: findInstants(values.firstDay, values.startTime, timeZone)[0],
    ends_at: findInstants(values.lastDay, values.endTime, timeZone).at(-1),
  };
}

/** Returns a react-hook-form resolver that refuses times which a clock change skips. */
export function createTimeOffResolver(timeZone) {
  return (values) => {
    const period = resolvePeriod(values, timeZone);
    const skippedField = (!period.starts_at && 'startTime') || (!period.ends_at && 'endTime');
    if (!skippedField) return { values: period, errors: {} };
    const message = t('common.nonexistentTime', { time: values[skippedField] });
    return { values: {}, errors: { [skippedField]: { type: 'nonexistent', message } } };
  };
}
