import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { fontFamilies, maxFontScales, typeScale } from '../constants/theme';
import { useColors } from '../hooks/useColors';

/**
 * `variant` is a key of typeScale, `weight` a key of fontFamilies, and `color` a colour token or a
 * literal colour. `tabular` aligns the digits of times and counts.
 */
export const Text = memo(function Text({
  variant = 'body',
  weight,
  color = 'onSurface',
  tabular,
  align,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        weightStyles[weight],
        tabular && styles.tabular,
        { color: colors[color] ?? color, textAlign: align },
        style,
      ]}
    />
  );
});

const variantStyles = StyleSheet.create({ ...typeScale });

const weightStyles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
