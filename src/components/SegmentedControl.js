import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks one of two to four `options`, each `{value, label}`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              { backgroundColor, borderColor: colors.outline },
            ]}
          >
            {isSelected && <Icon name="check" size={16} color="onPrimaryContainer" />}
            <Text
              weight="semibold"
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: radii.input, overflow: 'hidden' },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 46,
    paddingHorizontal: spacing.xs,
  },
  divided: { borderLeftWidth: 1 },
});
