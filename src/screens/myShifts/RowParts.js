import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDay } from '../../utils/projectTime';

const DATE_WIDTH = 36;

/** A date beside a row's `title` and `subtitle`, with `children` at the end. */
export function RowSummary({ day, title, subtitle, children }) {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Row gap="md" align="flex-start" style={styles.summary}>
      <Column gap="none" align="center" style={styles.date}>
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
          {formatDay(day, 'weekday')}
        </Text>
        <Text
          variant="title"
          weight="bold"
          tabular
          maxFontSizeMultiplier={1.3}
          style={styles.dayOfMonth}
        >
          {formatDay(day, 'dayOfMonth')}
        </Text>
      </Column>
      <Container grow align={isLargeText ? 'stretch' : 'flex-start'}>
        <Column gap="none" grow={!isLargeText}>
          {title}
          <Text variant="small" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </Column>
        <Column gap="none" align={isLargeText ? 'flex-start' : 'flex-end'}>
          {children}
        </Column>
      </Container>
    </Row>
  );
}

/** What follows a RowSummary, aligned with its title. */
export function RowDetails({ children }) {
  return <Column style={styles.details}>{children}</Column>;
}

export function RowNote({ icon = 'note-text-outline', text, numberOfLines }) {
  const colors = useColors();
  return (
    <Row align="flex-start" style={[styles.note, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name={icon} size={16} style={styles.noteIcon} />
      <Text variant="small" numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  date: { width: DATE_WIDTH },
  dayOfMonth: { fontSize: 19 },
  details: {
    marginTop: -spacing.xs,
    paddingLeft: spacing.row + DATE_WIDTH + spacing.md,
    paddingRight: spacing.row,
    paddingBottom: spacing.md,
  },
  note: { padding: spacing.sm, borderRadius: radii.chip },
  noteIcon: { marginTop: 1 },
});
