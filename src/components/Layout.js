import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays children out horizontally. `gap` is a key of spacing, or 'none'. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, grow, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...props}
      style={[styles.row, layout, wrap && styles.wrap, grow && styles.grow, style]}
    />
  );
}

/** Lays children out vertically. `gap` is a key of spacing, or 'none'. */
export function Column({ gap = 'sm', align, justify, grow, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
