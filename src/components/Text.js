import { Text as NativeText, StyleSheet } from 'react-native';
import { fontFamilies, maxFontScales, typeScale } from '../constants/theme';
import { useColors } from '../hooks/useColors';

/**
 * `variant` is a key of typeScale, `weight` a key of fontFamilies, and `color` a colour token or a
 * literal colour. `tabular` aligns the digits of times and counts.
 */
export function Text({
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
        typeScale[variant],
        styles.text,
        { color: colors[color] ?? color, textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
