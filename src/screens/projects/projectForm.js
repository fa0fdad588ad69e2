import { yupResolver } from '@hookform/resolvers/yup';
import { number, object, string } from 'yup';
import { t } from '../../i18n';
import { nameSchema } from '../../utils/fieldSchemas';
import { addDays, countDaysBetween } from '../../utils/projectTime';
import { isSupportedTimeZone } from '../../utils/timeZones';

const MAX_DAY_COUNT = 366;
export const MAX_REST_HOURS = 23;
/** Copying or moving a large schedule takes longer than other writes. */
export const SCHEDULE_TIMEOUT_MS = 120_000;

export const projectResolver = yupResolver(
  object({
    name: nameSchema,
    time_zone: string().test('supported', t('projects.unsupportedZone'), isSupportedTimeZone),
    end_date: string()
      .test('order', t('projects.endsBeforeStart'), (day, { parent }) => day >= parent.start_date)
      .test(
        'length',
        t('projects.tooLong', { count: MAX_DAY_COUNT }),
        (day, { parent }) => countDaysBetween(parent.start_date, day) < MAX_DAY_COUNT,
      ),
    minimum_rest_minutes: number().max(
      MAX_REST_HOURS * 60,
      t('projects.restTooLong', { count: MAX_REST_HOURS }),
    ),
  }),
);

/** Returns the last day of a project that begins on `firstDay` and lasts as long as `dates`. */
export function getLastDay(firstDay, dates) {
  return addDays(firstDay, countDaysBetween(dates.start_date, dates.end_date));
}
