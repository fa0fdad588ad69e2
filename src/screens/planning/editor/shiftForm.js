// The shift editor's values and rules. `starts_at` and `ends_at` hold wall times, 'HH:MM'; they
// keep the API's names so that a refusal by the server appears beside its field.
import { array, number, object, string } from 'yup';
import { t } from '../../../i18n';
import { countMinutes, formatDuration } from '../../../utils/duration';
import { noteSchema } from '../../../utils/fieldSchemas';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import { addDays, resolveWallTime, splitInstant } from '../../../utils/projectTime';

export const MAX_REQUIRED = 500;
const MAX_LENGTH_MINUTES = 24 * 60;

export function createNewShiftValues(day, jobRoleId) {
  return {
    job_role_id: jobRoleId ?? null,
    post_id: null,
    show_id: null,
    day,
    starts_at: '10:00',
    ends_at: '18:00',
    endsNextDay: false,
    startOccurrence: 0,
    endOccurrence: 0,
    required: 1,
    quotas: [],
    note: '',
    repeat_days: [],
  };
}

export function createShiftValues(shift, timeZone) {
  const start = splitInstant(shift.starts_at, timeZone);
  const end = splitInstant(shift.ends_at, timeZone);
  return {
    job_role_id: shift.job_role_id,
    post_id: shift.post_id ?? null,
    show_id: shift.show_id ?? null,
    day: start.day,
    starts_at: start.time,
    ends_at: end.time,
    endsNextDay: end.day > start.day,
    startOccurrence: start.occurrence,
    endOccurrence: end.occurrence,
    required: shift.required,
    quotas: shift.quotas.map(({ company_id, quota }) => ({ company_id, quota })),
    note: shift.note,
    repeat_days: [],
  };
}

/**
 * Returns `start` and `end`, each `{day, instant, isRepeated}`, and the elapsed `minutes`. A time
 * that a clock change skips has no instant, and then `minutes` is null.
 */
export function resolveTimes(values, timeZone) {
  const endDay = addDays(values.day, values.endsNextDay ? 1 : 0);
  const start = resolveWallTime(
    { day: values.day, time: values.starts_at, occurrence: values.startOccurrence },
    timeZone,
  );
  const end = resolveWallTime(
    { day: endDay, time: values.ends_at, occurrence: values.endOccurrence },
    timeZone,
  );
  const minutes = start.instant && end.instant ? countMinutes(start.instant, end.instant) : null;
  return { start, end, minutes };
}

/** Returns the `{path, message}` of the first rule that the times break, or null. */
function findTimeError(values, timeZone) {
  const { start, end, minutes } = resolveTimes(values, timeZone);
  const createNonexistentError = (path) => ({
    path,
    message: t('common.nonexistentTime', { time: values[path] }),
  });
  if (!start.instant) return createNonexistentError('starts_at');
  if (!end.instant) return createNonexistentError('ends_at');
  if (minutes <= 0) return { path: 'ends_at', message: t('planning.editor.errors.endBeforeStart') };
  if (minutes <= MAX_LENGTH_MINUTES) return null;
  const message = t('planning.editor.errors.tooLong', { duration: formatDuration(minutes) });
  return { path: 'ends_at', message };
}

/** Returns how many shifts saving `values` creates or changes. */
export function countSavedShifts(values) {
  return new Set([values.day, ...values.repeat_days]).size;
}

export function sumQuotas(quotas) {
  return quotas.reduce((total, { quota }) => total + quota, 0);
}

export function createShiftSchema(timeZone) {
  const requiredMessage = t('planning.editor.errors.required', { max: MAX_REQUIRED });
  return object({
    job_role_id: string().required(t('planning.editor.errors.role')),
    required: number().min(1, requiredMessage).max(MAX_REQUIRED, requiredMessage),
    note: noteSchema,
    ends_at: string().test('times', (_time, { parent, createError }) => {
      const error = findTimeError(parent, timeZone);
      return error ? createError(error) : true;
    }),
    quotas: array().test('total', (quotas, { parent: { required }, createError }) => {
      const total = sumQuotas(quotas);
      const message = t('planning.editor.errors.quotaTotal', { total, required });
      return total <= required || createError({ message });
    }),
  });
}

/** Returns the fields that POST /shifts and PATCH /shifts/{id} share. */
export function createShiftFields(values, timeZone) {
  const { start, end } = resolveTimes(values, timeZone);
  const { job_role_id, post_id, show_id, day, required, quotas, note } = values;
  const times = { day, starts_at: start.instant, ends_at: end.instant };
  return { job_role_id, post_id, show_id, ...times, required, quotas, note };
}

/** Returns the fields in which `values` differ from `shift`. */
export function getChangedFields(shift, values, timeZone) {
  const storedFields = createShiftFields(createShiftValues(shift, timeZone), timeZone);
  return pickChangedFields(storedFields, createShiftFields(values, timeZone));
}
