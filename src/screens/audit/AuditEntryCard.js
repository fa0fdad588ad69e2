import { StyleSheet } from 'react-native';
import { CardSegment } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinDetails } from '../../utils/joinDetails';
import { formatTime } from '../../utils/projectTime';
import { ActionBadge } from './ActionBadge';
import { ChangeLines } from './ChangeLines';
import { formatEntity, formatSubject, listCardChanges } from './describeEntry';

export function AuditEntryCard({ entry, timeZone, isFirst, isLast, onPress }) {
  const isLargeText = useIsLargeText();
  const lines = listCardChanges(entry, timeZone);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={onPress} style={styles.content}>
        <Column gap="none">
          <Row gap="xs" justify="space-between" wrap={isLargeText}>
            <Row align="baseline" style={styles.origin}>
              <Text variant="denseTitle" numberOfLines={1}>
                {entry.actor_name}
              </Text>
              <Text variant="small" color="onSurfaceVariant" tabular style={styles.time}>
                {formatTime(entry.at, timeZone)}
              </Text>
            </Row>
            <ActionBadge action={entry.action} />
          </Row>
          <Text variant="small" color="onSurfaceVariant">
            {joinDetails(formatEntity(entry.entity), formatSubject(entry))}
          </Text>
        </Column>
        {lines.length > 0 && <ChangeLines lines={lines} maxTextLines={3} />}
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  origin: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
