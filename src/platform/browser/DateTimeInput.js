import { useTheme } from 'react-native-paper';

// The input is transparent: it would show the browser's locale format, such as "06:00 PM".
const STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Covers its parent and opens the browser's picker. See the phone's DateTimeInput for the props. */
export function DateTimeInput({ mode, label, value, minimum, maximum, onChange, onFocus, onBlur }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={minimum}
      max={maximum}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      onClick={(event) => event.target.showPicker()}
      onFocus={onFocus}
      onBlur={onBlur}
      style={{ ...STYLE, colorScheme: useTheme().dark ? 'dark' : 'light' }}
    />
  );
}
