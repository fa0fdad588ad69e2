import { StyleSheet, View } from 'react-native';
import { maxFontScales, radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks one of two to four `options`, each `{value, label}`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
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
              !isLargeText && styles.equalWidth,
              index > 0 && styles.divided,
              { backgroundColor, borderColor: colors.outline },
            ]}
          >
            {isSelected && <Icon name="check" size={16} color="onPrimaryContainer" />}
            <Text
              weight="semibold"
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.control}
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
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 46,
    paddingHorizontal: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  divided: { borderLeftWidth: 1 },
});
