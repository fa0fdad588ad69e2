import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';

/** A bordered surface. `padded` insets the content; `divided` draws a line between children. */
export function Card({ padded, divided, style, children, ...props }) {
  return (
    <View {...props} style={[useSurfaceStyle(), styles.card, padded && styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider bold />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

/** One row of a virtualized list; consecutive segments look like a divided Card. */
export function CardSegment({ isFirst, isLast, style, ...props }) {
  const shape = [styles.segment, isFirst && styles.first, isLast && styles.last];
  return <View {...props} style={[useSurfaceStyle(), shape, style]} />;
}

function useSurfaceStyle() {
  const colors = useColors();
  return { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.row, gap: spacing.sm },
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
