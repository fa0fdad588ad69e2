import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { describeShift, getPostName, isReadyToFinalize } from '../shiftText';

export function ShiftLine({ shift, isSelected, onPress }) {
  const colors = useColors();
  const projectValue = useProject();
  const isLargeText = useIsLargeText();
  const showsNoteText = useIsWide() && !isLargeText;
  return (
    <Touchable
      aria-label={describeShift(shift, projectValue)}
      onPress={onPress}
      style={[
        styles.line,
        isLargeText && styles.stackedLine,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Column gap="none" grow={!isLargeText}>
        <TimeRange start={shift.starts_at} end={shift.ends_at} timeZone={projectValue.timeZone} />
        <Row gap="xs">
          <Text variant="small" color="onSurfaceVariant" numberOfLines={isLargeText ? 2 : 1}>
            {getPostName(shift, projectValue) || t('common.noPost')}
          </Text>
          {shift.note ? <Icon name="note-text-outline" size={14} /> : null}
          {showsNoteText && shift.note ? (
            <Text variant="small" color="onSurfaceVariant" numberOfLines={1} style={styles.note}>
              {shift.note}
            </Text>
          ) : null}
        </Row>
      </Column>
      <View style={!isLargeText && styles.staffing}>
        <Row>
          <Text variant="denseTitle" tabular>
            {shift.assigned_count}
            <Text color="onSurfaceVariant" tabular>
              /{shift.required}
            </Text>
          </Text>
          <StatusChip status={shift.status} style={styles.chip} />
        </Row>
        {isReadyToFinalize(shift) && (
          <Text variant="grid" weight="semibold" color="onSuccessContainer">
            {t('planning.readyToFinalize')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.row,
    paddingVertical: 6,
  },
  stackedLine: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  note: { flex: 1 },
  staffing: { alignItems: 'flex-end', gap: 1 },
  chip: { minWidth: 88 },
});
