import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { mixed, object } from 'yup';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { createReasonSchema } from '../ReasonField';
import { createTimeValue, resolveTimes } from './entryTimes';

function getTimeError(field, values, context) {
  const { value, instant, error } = resolveTimes(values, context)[field];
  if (error || instant) return error;
  if (value.time) return t('hours.chooseOccurrence', { time: value.time });
  return field === 'clock_in' || context.isClockOutRequired ? t('common.required') : undefined;
}

const timeSchema = mixed()
  .nullable()
  .test((_value, { path, parent, options, createError }) => {
    const message = getTimeError(path, parent, options.context);
    return message ? createError({ message }) : true;
  });

/** `purpose` selects the reason's texts, and `fields` adds schemas. */
export function createEntrySchema(purpose, fields) {
  return object({
    clock_in: timeSchema,
    clock_out: timeSchema,
    reason: createReasonSchema(purpose),
    ...fields,
  });
}

/**
 * The form of an entry's times and reason. It stores only edited times, so the other one is never
 * rewritten. `defaultValues` must have `day`. `times` is the result of resolveTimes.
 */
export function useEntryForm({ schema, defaultValues, initialTimes, isClockOutRequired }) {
  const { timeZone } = useProject();
  const context = { initialTimes, timeZone, isClockOutRequired };
  const form = useForm({
    resolver: yupResolver(schema),
    context,
    defaultValues: { clock_in: null, clock_out: null, reason: '', ...defaultValues },
  });
  const values = useWatch({ control: form.control });

  function setTime(field, value) {
    form.setValue(field, value, { shouldDirty: true });
    form.clearErrors(['clock_in', 'clock_out']);
  }

  return {
    form,
    values,
    times: resolveTimes(values, context),
    setTime,
    setInstant: (field, instant) => setTime(field, createTimeValue(instant, values.day, timeZone)),
  };
}
