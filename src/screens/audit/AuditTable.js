import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { formatTime } from '../../utils/projectTime';
import { ActionBadge } from './ActionBadge';
import { ChangeLines } from './ChangeLines';
import { formatEntity, formatSubject, listChanges } from './describeEntry';

const LABEL_BY_COLUMN = {
  time: t('audit.columns.time'),
  actor: t('audit.columns.actor'),
  action: t('audit.action'),
  record: t('audit.record'),
  changes: t('audit.columns.changes'),
};

export function AuditTableHeader() {
  return (
    <CardSegment isFirst style={[styles.row, styles.header]}>
      {Object.entries(LABEL_BY_COLUMN).map(([column, label]) => (
        <Text
          key={column}
          variant="caption"
          weight="semibold"
          color="onSurfaceVariant"
          style={styles[column]}
        >
          {label}
        </Text>
      ))}
    </CardSegment>
  );
}

export function AuditTableDayRow({ title }) {
  const colors = useColors();
  return (
    <CardSegment style={[styles.dayRow, { backgroundColor: colors.background }]}>
      <Text role="heading" aria-level={2} variant="small" weight="semibold">
        {title}
      </Text>
    </CardSegment>
  );
}

export function AuditTableRow({ entry, timeZone, isLast, onPress }) {
  const lines = listChanges(entry, timeZone);
  return (
    <CardSegment isLast={isLast}>
      <Touchable onPress={onPress} style={styles.row}>
        <Text color="onSurfaceVariant" tabular style={styles.time}>
          {formatTime(entry.at, timeZone)}
        </Text>
        <Text weight="semibold" style={styles.actor}>
          {entry.actor_name}
        </Text>
        <Row style={styles.action}>
          <ActionBadge action={entry.action} />
        </Row>
        <Text color="onSurfaceVariant" style={styles.record}>
          <Text>{formatEntity(entry.entity)}</Text>
          {formatSubject(entry) && ` · ${formatSubject(entry)}`}
        </Text>
        <View style={styles.changes}>
          {entry.action === 'update' ? (
            <ChangeLines lines={lines} maxTextLines={3} isPlain />
          ) : (
            <Text variant="small" color="onSurfaceVariant" numberOfLines={2}>
              {joinDetails(...lines.map((line) => t('common.labelledValue', line)))}
            </Text>
          )}
        </View>
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 45,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  header: { marginHorizontal: spacing.screen },
  dayRow: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  time: { width: 48 },
  actor: { flex: 2 },
  action: { width: 96 },
  record: { flex: 4 },
  changes: { flex: 5 },
});
