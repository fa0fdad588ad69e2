import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';

const MAX_SEGMENT_COUNT = 20;

/**
 * A bar of `total` positions, filled in order by `parts`, each `{count, color}` with a colour token.
 * It is decorative: the numbers stand beside it as text.
 */
export function SegmentedProgress({ total, parts }) {
  const colors = useColors();
  const filledCount = parts.reduce((sum, part) => sum + part.count, 0);
  const allParts = [...parts, { count: Math.max(0, total - filledCount), color: 'outlineVariant' }];
  const segments =
    Math.max(total, filledCount) > MAX_SEGMENT_COUNT
      ? allParts.filter((part) => part.count > 0)
      : allParts.flatMap((part) => Array(part.count).fill({ ...part, count: 1 }));

  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ count, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, borderRadius: 4 },
});
