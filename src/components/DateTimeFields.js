import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useServices } from '../hooks/useRuntime';
import { formatDay } from '../utils/projectTime';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

/** Picks a day, 'YYYY-MM-DD', from `minimum` to `maximum`. `dayStyle` is formatDay's style. */
export function DateField({ dayStyle = 'medium', ...props }) {
  return (
    <PickerField {...props} mode="date" icon="calendar-outline">
      <Text aria-hidden variant="input" numberOfLines={1}>
        {props.value ? formatDay(props.value, dayStyle) : ''}
      </Text>
    </PickerField>
  );
}

/** Picks a wall time, 'HH:MM'. `accessory` replaces the icon and stays pressable. */
export function TimeField(props) {
  return (
    <PickerField {...props} mode="time" icon="clock-outline">
      <Text
        aria-hidden
        variant="headline"
        color={props.value ? 'onSurface' : 'onSurfaceVariant'}
        tabular
        numberOfLines={1}
      >
        {props.value || '--:--'}
      </Text>
    </PickerField>
  );
}

function PickerField({
  mode,
  label,
  value,
  minimum,
  maximum,
  onChange,
  error,
  hint,
  icon,
  accessory,
  grow,
  children,
}) {
  const { DateTimeInput } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} grow={grow}>
      <View style={styles.control}>
        {children}
        {accessory ? null : <Icon name={icon} size={22} />}
        <DateTimeInput
          {...{ mode, label, value, minimum, maximum, onChange }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingLeft: spacing.row,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  accessory: { marginLeft: -spacing.sm, marginRight: spacing.sm },
});
