import { Switch } from 'react-native';
import { useColors } from '../hooks/useColors';
import { ListRow } from './ListRow';

export function SwitchRow({ title, value, onChange, isDisabled, ...rowProps }) {
  const colors = useColors();
  const thumbColor = value ? colors.onPrimary : colors.surface;
  return (
    <ListRow
      {...rowProps}
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={thumbColor}
          activeThumbColor={thumbColor}
          hitSlop={12}
        />
      }
    />
  );
}
