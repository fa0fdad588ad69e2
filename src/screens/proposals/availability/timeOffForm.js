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

/** Returns the `{name, message}` of the first field that makes `period` invalid, or null. */
function findPeriodError(period, values) {
  const createNonexistentError = (name) => ({
    name,
    message: t('common.nonexistentTime', { time: values[name] }),
  });
  if (!period.starts_at) return createNonexistentError('startTime');
  if (!period.ends_at) return createNonexistentError('endTime');
  if (period.ends_at > period.starts_at) return null;
  const name = values.lastDay < values.firstDay ? 'lastDay' : 'endTime';
  return { name, message: t('proposals.availability.endBeforeStart') };
}

/** Returns a react-hook-form resolver that converts the form's values to the API's times. */
export function createTimeOffResolver(timeZone) {
  return (values) => {
    const period = resolvePeriod(values, timeZone);
    const error = findPeriodError(period, values);
    if (!error) return { values: period, errors: {} };
    return { values: {}, errors: { [error.name]: { type: 'period', message: error.message } } };
  };
}
