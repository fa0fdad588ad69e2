import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';

// The pickers run in UTC, which has no clock changes, so the device's zone never alters a value.
const parseDay = (day) => (day ? new Date(`${day}T12:00:00Z`) : undefined);
const CONVERTERS = {
  date: {
    parse: (day) => parseDay(day) ?? new Date(),
    format: (date) => date.toISOString().slice(0, 10),
  },
  time: {
    parse: (time) => new Date(`2000-01-01T${time || '12:00'}:00Z`),
    format: (date) => date.toISOString().slice(11, 16),
  },
};

function clampDate(date, { minimumDate, maximumDate }) {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/**
 * Covers its parent and opens the native picker. `mode` is 'date', with values 'YYYY-MM-DD' from
 * `minimum` to `maximum`, or 'time', with values 'HH:MM'.
 */
export function DateTimeInput({ mode, label, value, minimum, maximum, onChange }) {
  const theme = useTheme();
  const [draftDate, setDraftDate] = useState(null);
  const { parse, format } = CONVERTERS[mode];
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    minimumDate: parseDay(minimum),
    maximumDate: parseDay(maximum),
  };

  function openPicker() {
    Keyboard.dismiss();
    // iOS shows a value outside the range as the nearest limit, without reporting that change.
    const initialDate = clampDate(parse(value), pickerProps);
    if (Platform.OS === 'ios') return setDraftDate(initialDate);
    return DateTimePickerAndroid.open({
      ...pickerProps,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(format(date)),
    });
  }

  function confirmDraft() {
    onChange(format(draftDate));
    setDraftDate(null);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityValue={{ text: value }}
        onPress={openPicker}
        style={StyleSheet.absoluteFill}
      />
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button label={t('common.done')} onPress={confirmDraft} grow />}
        >
          <DateTimePicker
            {...pickerProps}
            value={draftDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale="en-GB"
            themeVariant={theme.dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
