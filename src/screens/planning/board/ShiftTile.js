import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { Touchable } from '../../../components/Touchable';
import { statuses } from '../../../constants/statuses';
import { radii, tones } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/projectTime';
import { describeShift, getPostName, isReadyToFinalize } from '../shiftText';

export function ShiftTile({ shift, isSelected, onPress }) {
  const colors = useColors();
  const projectValue = useProject();
  const { icon, tone } = statuses[shift.status];
  const { fill, text } = tones[tone];
  return (
    <Touchable
      aria-label={`${formatDay(shift.day)}, ${describeShift(shift, projectValue)}`}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: colors[fill], borderColor: colors[isSelected ? 'primary' : fill] },
      ]}
    >
      <TimeRange
        start={shift.starts_at}
        end={shift.ends_at}
        timeZone={projectValue.timeZone}
        variant="grid"
        weight="semibold"
        numberOfLines={1}
      />
      <Row gap="none" justify="space-between">
        <Text variant="grid" color="onSurfaceVariant" numberOfLines={1}>
          {getPostName(shift, projectValue) || t('common.noPost')}
        </Text>
        {shift.note ? <Icon name="note-text-outline" size={11} /> : null}
      </Row>
      <Row style={styles.status}>
        <Icon name={icon} size={11} color={text} />
        <Text variant="grid" color={text} numberOfLines={1} style={styles.statusWord}>
          {t(isReadyToFinalize(shift) ? 'planning.ready' : `common.statuses.${shift.status}`)}
        </Text>
        <Text variant="grid" weight="semibold" color={text} style={styles.count}>
          {shift.assigned_count}/{shift.required}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: 3, paddingVertical: 2, borderWidth: 2, borderRadius: radii.cell },
  status: { gap: 2 },
  statusWord: { flex: 1 },
  count: { flexShrink: 0 },
});
