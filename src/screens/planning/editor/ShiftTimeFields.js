import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TimeField } from '../../../components/DateTimeFields';
import { FieldMessage } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { NextDayToggle } from '../../../components/NextDayToggle';
import { RepeatedTimeChoice } from '../../../components/RepeatedTimeChoice';
import { SelectField } from '../../../components/SelectField';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDuration } from '../../../utils/duration';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatZoneName } from '../../../utils/projectTime';
import { createDayOptions } from '../options';
import { resolveTimes } from './shiftForm';

/** The day, start and end. A change of any of them validates the times again. */
export function ShiftTimeFields({ form, values, days }) {
  const projectValue = useProject();
  const { timeZone } = projectValue;
  const isLargeText = useIsLargeText();
  const { errors } = useFormState({ control: form.control });
  const { start, end, minutes } = resolveTimes(values, timeZone);
  const errorMessage = errors.starts_at?.message ?? errors.ends_at?.message;

  function changeValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.trigger(['day', 'starts_at', 'ends_at']);
  }

  function changeTimes(startTime, endTime) {
    const endsNextDay = startTime === endTime ? values.endsNextDay : endTime < startTime;
    changeValues({ starts_at: startTime, ends_at: endTime, endsNextDay });
  }

  return (
    <>
      <SelectField
        label={t('planning.day')}
        icon="calendar-outline"
        value={values.day}
        options={createDayOptions(days, projectValue)}
        error={errors.day?.message}
        onChange={(day) => changeValues({ day })}
      />
      <Column>
        <Row gap="md" align="flex-start" wrap={isLargeText}>
          <View style={[styles.start, isLargeText && styles.fullWidth]}>
            <TimeField
              label={t('planning.editor.start')}
              value={values.starts_at}
              onChange={(time) => changeTimes(time, values.ends_at)}
            />
          </View>
          <View style={styles.end}>
            <TimeField
              label={t('planning.editor.end')}
              value={values.ends_at}
              onChange={(time) => changeTimes(values.starts_at, time)}
              accessory={
                <NextDayToggle
                  value={values.endsNextDay}
                  onChange={(endsNextDay) => changeValues({ endsNextDay })}
                />
              }
            />
          </View>
        </Row>
        {errorMessage ? (
          <FieldMessage error={errorMessage} />
        ) : (
          <Row gap="xs">
            <Icon name={values.endsNextDay ? 'weather-night' : 'timer-outline'} size={18} />
            <Text variant="small" color="onSurfaceVariant">
              {joinDetails(
                values.endsNextDay && t('planning.editor.endsOn', { day: formatDay(end.day) }),
                minutes > 0 && formatDuration(minutes),
                formatZoneName(timeZone),
              )}
            </Text>
          </Row>
        )}
        {start.isRepeated && (
          <RepeatedTimeChoice
            time={values.starts_at}
            value={values.startOccurrence}
            onChange={(startOccurrence) => changeValues({ startOccurrence })}
          />
        )}
        {end.isRepeated && (
          <RepeatedTimeChoice
            time={values.ends_at}
            value={values.endOccurrence}
            onChange={(endOccurrence) => changeValues({ endOccurrence })}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, flexShrink: 1, flexBasis: 118 },
  end: { flexGrow: 1, flexShrink: 1, flexBasis: 158 },
  fullWidth: { flexBasis: '100%' },
});
