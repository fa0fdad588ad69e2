import { ActivityIndicator, StyleSheet } from 'react-native';
import { maxFontScales, radii, sizes, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MODES = {
  filled: { fill: 'primary', text: 'onPrimary' },
  tonal: { fill: 'primaryContainer', text: 'onPrimaryContainer' },
  outlined: { fill: 'surface', text: 'primaryText', border: 'outline' },
  text: { text: 'primaryText' },
};
const DESTRUCTIVE_MODES = {
  filled: { fill: 'error', text: 'surface' },
  tonal: { fill: 'errorContainer', text: 'onErrorContainer' },
  outlined: { fill: 'surface', text: 'error', border: 'outline' },
  text: { text: 'error' },
};
const HEIGHTS = { compact: 40, regular: 52, large: 56 };

/** `mode` is a key of MODES and `size` of HEIGHTS. `grow` shares the width of a Row. */
export function Button({
  label,
  icon,
  onPress,
  mode = 'filled',
  size = 'regular',
  isDestructive,
  isLoading,
  isDisabled,
  grow,
  style,
  ...props
}) {
  const colors = useColors();
  const enabledAppearance = (isDestructive ? DESTRUCTIVE_MODES : MODES)[mode];
  const appearance = isDisabled
    ? { fill: enabledAppearance.fill && 'surfaceVariant', text: 'onSurfaceVariant' }
    : enabledAppearance;
  const isCompact = size === 'compact';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={Boolean(isDisabled || isLoading)}
      onPress={() => onPress()}
      hitSlop={Math.max(0, (sizes.touchTarget - HEIGHTS[size]) / 2)}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: colors[appearance.fill] },
        appearance.border && { borderWidth: 1, borderColor: colors[appearance.border] },
        isCompact && styles.compact,
        mode === 'text' && styles.text,
        grow && styles.grow,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={20} color={colors[appearance.text]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={appearance.text} />
      )}
      <Text
        variant={isCompact ? 'body' : 'title'}
        weight="semibold"
        color={appearance.text}
        align="center"
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { gap: 6, paddingHorizontal: spacing.row, borderRadius: radii.input },
  text: { paddingHorizontal: spacing.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});
