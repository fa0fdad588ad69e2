// The rows of a list in a wide window. Each of `columns` is `{name, label, style}`, and `style`
// sets the column's `width` or `flex`.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { CardSegment } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Stands above the list, so that it does not scroll. */
export function TableHeader({ columns, leading }) {
  const cells = columns.map(({ name, label }) => [
    name,
    <Text key={name} variant="caption" weight="semibold" color="onSurfaceVariant" numberOfLines={1}>
      {label}
    </Text>,
  ]);
  return (
    <CardSegment isFirst style={styles.header}>
      <TableRow columns={columns} cells={Object.fromEntries(cells)} leading={leading} />
    </CardSegment>
  );
}

/** `cells` holds the content of each column by name. `leading` stays outside the pressable area. */
export function TableRow({ columns, cells, leading, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="none">
      {leading}
      <Container onPress={onPress} style={[styles.cells, !leading && styles.inset]}>
        {columns.map(({ name, style }) => (
          <Row key={name} style={style}>
            {cells[name]}
          </Row>
        ))}
        <View style={styles.chevron}>{onPress && <Icon name="chevron-right" />}</View>
      </Container>
    </Row>
  );
}

export function TableSectionRow({ title, detail }) {
  const colors = useColors();
  return (
    <Row style={[styles.section, { backgroundColor: colors.background }]}>
      <Text role="heading" aria-level={2} variant="small" weight="semibold">
        {title}
      </Text>
      <Text variant="small" color="onSurfaceVariant" tabular>
        {detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.screen },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 45,
    paddingRight: spacing.row,
    paddingVertical: spacing.sm,
  },
  inset: { paddingLeft: spacing.row },
  chevron: { width: 20 },
  section: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
});
