import { clsx } from 'clsx';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, radii, spacing, tones } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

/** An icon and a word on the fill of a `tone`. `isPlain` drops the fill; `isPill` suits headers. */
export const Badge = memo(function Badge({
  tone = 'neutral',
  icon,
  label,
  isPlain,
  isPill,
  style,
}) {
  const colors = useColors();
  const { fill, text } = tones[tone];
  const styleNames = clsx('badge', !isPlain && ['filled', { pill: isPill }]).split(' ');
  const fillStyle = !isPlain && { backgroundColor: colors[fill] };
  return (
    <View style={[styleNames.map((name) => styles[name]), fillStyle, style]}>
      {icon && <Icon name={icon} size={isPill ? 16 : 14} color={text} />}
      <Text
        variant="caption"
        weight="semibold"
        color={text}
        tabular
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  filled: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.chip },
  pill: { gap: 6, paddingHorizontal: 10, paddingVertical: 7, borderRadius: radii.round },
});
