import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { TimeField } from '../../../components/DateTimeFields';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/OptionSheet';
import { RepeatedTimeChoice } from '../../../components/RepeatedTimeChoice';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { t } from '../../../i18n';
import { isOverlongEntry } from '../../../utils/ownEntries';
import { addDays, countDaysBetween, formatDay, listDays } from '../../../utils/projectTime';
import { changeClockOutTime } from './entryTimes';

const FIELDS = ['clock_in', 'clock_out'];

/**
 * The clock-in and clock-out of useEntryForm's result, each with its day. `isSaved` means that
 * both are the stored times.
 */
export function EntryTimeFields({ entryForm: { form, values, times, setTime }, isSaved }) {
  const isLargeText = useIsLargeText();
  const { errors } = useFormState({ control: form.control });
  // The flags of a saved entry already explain its length.
  const isOverlong =
    !isSaved &&
    isOverlongEntry({ clock_in: times.clock_in.instant }, Date.parse(times.clock_out.instant));
  const changeValue = (field, changes) => setTime(field, { ...times[field].value, ...changes });

  function changeTime(field, time) {
    if (time === times[field].value.time) return;
    if (field === 'clock_in') changeValue(field, { time, occurrence: null });
    else setTime(field, changeClockOutTime(times.clock_out.value, time, times.clock_in.value));
  }

  return (
    <Column gap="md">
      <Row align="flex-start" wrap>
        {FIELDS.map((field) => (
          <View key={field} style={[styles.field, isLargeText && styles.fullWidth]}>
            <TimeField
              label={t(`hours.fields.${field}`)}
              value={times[field].value.time}
              error={times[field].error ?? errors[field]?.message}
              onChange={(time) => changeTime(field, time)}
              accessory={
                times[field].value.time ? (
                  <DayChoice
                    label={t(`hours.dayOf.${field}`)}
                    entryDay={values.day}
                    dayOffset={times[field].value.dayOffset}
                    onChange={(dayOffset) => changeValue(field, { dayOffset, occurrence: null })}
                  />
                ) : null
              }
            />
          </View>
        ))}
      </Row>
      {isOverlong && <Notice tone="warning" message={t('hours.overlongEdit')} />}
      {FIELDS.filter((field) => times[field].isRepeated).map((field) => (
        <RepeatedTimeChoice
          key={field}
          time={times[field].value.time}
          value={times[field].value.occurrence}
          onChange={(occurrence) => changeValue(field, { occurrence })}
        />
      ))}
    </Column>
  );
}

function DayChoice({ label, entryDay, dayOffset, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const day = addDays(entryDay, dayOffset);
  const listOptions = () =>
    listDays(
      addDays(entryDay, Math.min(0, dayOffset) - 1),
      addDays(entryDay, Math.max(1, dayOffset) + 1),
    ).map((option) => ({ value: countDaysBetween(entryDay, option), label: formatDay(option) }));

  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: formatDay(day) })}
        hitSlop={12}
        onPress={() => setIsOpen(true)}
      >
        <Badge tone={dayOffset === 0 ? 'neutral' : 'primary'} label={formatDay(day, 'short')} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          value={dayOffset}
          options={listOptions()}
          onChange={(offset) => offset !== dayOffset && onChange(offset)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 156 },
  fullWidth: { flexBasis: '100%' },
});
