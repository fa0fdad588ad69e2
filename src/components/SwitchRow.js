import { Switch } from 'react-native';
import { useColors } from '../hooks/useColors';
import { ListRow } from './ListRow';

export function SwitchRow({ title, value, onChange, isDisabled, ...rowProps }) {
  const colors = useColors();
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
          trackColor={{ true: colors.switchTrack, false: colors.outline }}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
          hitSlop={12}
        />
      }
    />
  );
}
