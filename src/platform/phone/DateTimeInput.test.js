import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { lightTheme } from '../../constants/theme';
import { RuntimeContext } from '../../hooks/useRuntime';
import { appShell } from './appShell';
import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const onChange = jest.fn();

const getPickerProps = () => (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openPicker(props) {
  render(
    <RuntimeContext value={{ services: { appShell } }}>
      <PaperProvider theme={lightTheme} settings={{ icon: () => null }}>
        <DateTimeInput label="Start" onChange={onChange} {...props} />
      </PaperProvider>
    </RuntimeContext>,
  );
  await pressButton('Start');
}

/** iOS reports each turn of its picker; Android reports once, when its dialog is confirmed. */
async function selectDate(date) {
  await act(async () => getPickerProps().onValueChange({}, date));
  if (isIos) await pressButton('Done');
}

test("a time opens as the same wall time in the picker's zone", async () => {
  await openPicker({ mode: 'time', value: '02:30' });

  expect(getPickerProps().timeZoneName).toBe('UTC');
  expect(getPickerProps().value.toISOString()).toContain('T02:30');
});

test.each([
  ['time', '18:00', '2000-01-01T00:15:00Z', '00:15'],
  ['date', '2027-07-09', '2027-07-11T00:00:00Z', '2027-07-11'],
])("a selected %s does not depend on the device's zone", async (mode, value, picked, expected) => {
  await openPicker({ mode, value });

  await selectDate(new Date(picked));

  expect(onChange.mock.calls).toEqual([[expected]]);
});

test.each([
  ['2027-07-01', '2027-07-05'],
  ['2027-07-20', '2027-07-14'],
])('%s, outside the range, opens as %s', async (value, expected) => {
  await openPicker({ mode: 'date', value, minimum: '2027-07-05', maximum: '2027-07-14' });

  expect(getPickerProps().value.toISOString()).toContain(expected);
});

if (isIos) {
  test('closing the sheet discards the turned value', async () => {
    await openPicker({ mode: 'time', value: '18:00' });
    await act(async () => getPickerProps().onValueChange({}, new Date('2000-01-01T19:00:00Z')));

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
  });
}
