import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DateField, TimeField } from '../../components/DateTimeFields';
import { FieldMessage } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { limits } from '../../constants/limits';
import { t } from '../../i18n';
import { countDaysBetween, formatDay } from '../../utils/projectTime';
import { getLastDay, MAX_REST_HOURS } from './projectForm';

export function ProjectNameField({ form, ...inputProps }) {
  return (
    <FormField
      form={form}
      name="name"
      label={t('projects.name')}
      placeholder={t('projects.namePlaceholder')}
      maxLength={limits.nameLength}
      autoCapitalize="words"
      enterKeyHint="done"
      {...inputProps}
    />
  );
}

/** The first and last day. With `keepsLength`, the last day follows a change of the first. */
export function ProjectDateFields({ form, keepsLength }) {
  const [firstDay, lastDay] = useWatch({ control: form.control, name: ['start_date', 'end_date'] });
  const dayCount = countDaysBetween(firstDay, lastDay) + 1;
  const describeDay = (day) => formatDay(day, 'long');

  function changeFirstDay(day) {
    const newLastDay = keepsLength ? getLastDay(day, form.getValues()) : lastDay;
    form.setValue('start_date', day, { shouldDirty: true, shouldValidate: true });
    form.setValue('end_date', newLastDay, { shouldDirty: true });
    if (form.formState.isSubmitted) form.trigger('end_date');
  }

  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start" wrap>
        <Column style={styles.dateColumn}>
          <FormField
            form={form}
            name="start_date"
            as={DateField}
            label={t('projects.firstDay')}
            dayStyle="full"
            onChange={changeFirstDay}
          />
        </Column>
        <Column style={styles.dateColumn}>
          <FormField
            form={form}
            name="end_date"
            as={DateField}
            label={t('projects.lastDay')}
            dayStyle="full"
            minimum={firstDay}
          />
        </Column>
      </Row>
      {dayCount > 0 && (
        <FieldMessage
          hint={t('projects.datesHint', {
            count: dayCount,
            first: describeDay(firstDay),
            last: describeDay(lastDay),
          })}
        />
      )}
    </Column>
  );
}

/** The settings that flag forgotten clock-outs and short rest. */
export function WorkingTimeFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="day_end_time"
        as={TimeField}
        label={t('projects.dayEnd')}
        hint={t('projects.dayEndHint')}
      />
      <FormField form={form} name="minimum_rest_minutes" as={MinimumRestField} />
    </>
  );
}

function MinimumRestField({ value, onChange, error }) {
  const label = t('projects.minimumRest');
  return (
    <Column gap="xs">
      <Card>
        <ListRow
          title={label}
          subtitle={t('projects.minimumRestUnit')}
          trailing={
            <Stepper
              label={label}
              value={value / 60}
              maximum={MAX_REST_HOURS}
              onChange={(hourCount) => onChange(hourCount * 60)}
            />
          }
        />
      </Card>
      <FieldMessage error={error} hint={t('projects.minimumRestHint')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Side by side only where both fit a date such as "28 September 2027".
  dateColumn: { flexGrow: 1, flexBasis: 220 },
});
