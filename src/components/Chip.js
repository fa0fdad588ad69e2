import { StyleSheet } from 'react-native';
import { maxFontScales, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small pressable choice, such as a preset or a filter. */
export function Chip({ label, icon, trailingIcon, isSelected, onPress, ...props }) {
  const colors = useColors();
  const textColor = isSelected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Touchable
      aria-label={label}
      {...props}
      onPress={() => onPress()}
      hitSlop={{ top: 7, bottom: 7 }}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
        trailingIcon && styles.withTrailingIcon,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={textColor} />}
      <Text
        variant="small"
        weight={isSelected ? 'semibold' : 'regular'}
        color={textColor}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 34,
    maxWidth: 240,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 10,
  },
  withTrailingIcon: { gap: 0, paddingRight: spacing.xs },
});
