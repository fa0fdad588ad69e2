import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { OpenForClaimingRow } from '../../openShifts/OpenForClaimingRow';
import { formatStaffing, getCompanyName, isReadyToFinalize } from '../shiftText';
import { hasWarning } from './workloadText';

const MAX_AVATAR_COUNT = 4;

/** The shift's progress, quotas, note and assignees. `isCompact` leaves room for search results. */
export function StaffingSummary({ staffing, selection, isCompact }) {
  const { shift } = staffing;
  const hasStarted = new Date(shift.starts_at) <= new Date(useNow());
  const addedPeople = selection.replaced ? [] : selection.people;
  return (
    <Column style={styles.summary}>
      <Progress shift={shift} selectedCount={addedPeople.length} />
      {!isCompact && (
        <>
          <Quotas staffing={staffing} addedPeople={addedPeople} />
          {shift.note && !selection.isChoosing ? (
            <Notice icon="note-text-outline" message={shift.note} />
          ) : null}
          {!hasStarted && <OpenForClaimingRow shiftId={shift.id} />}
          <AssigneeToggle assignees={staffing.assignees} selection={selection} />
        </>
      )}
    </Column>
  );
}

function Progress({ shift, selectedCount }) {
  const isLargeText = useIsLargeText();
  const parts = [
    { count: shift.assigned_count, color: 'onPrimaryContainer' },
    { count: selectedCount, color: 'primary' },
  ];
  return (
    <>
      <SegmentedProgress total={shift.required} parts={parts} />
      <Row aria-live="polite" wrap={isLargeText}>
        <StatusChip status={shift.status} />
        <Text variant="small" tabular style={!isLargeText && styles.grow}>
          {joinDetails(
            formatStaffing(shift),
            isReadyToFinalize(shift) && t('planning.readyToFinalize'),
          )}
        </Text>
        {selectedCount > 0 && (
          <Text variant="small" weight="semibold" color="primaryText" tabular>
            {t('planning.staffing.selected', { count: selectedCount })}
          </Text>
        )}
      </Row>
    </>
  );
}

function Quotas({ staffing: { shift, reserved_count: reservedCount }, addedPeople }) {
  const projectValue = useProject();
  const unreservedCount = Math.max(0, shift.required - shift.assigned_count - reservedCount);
  const showsUnreserved = reservedCount > 0 && (unreservedCount > 0 || shift.quotas.length === 0);
  if (shift.quotas.length === 0 && !showsUnreserved) return null;

  return (
    <Row wrap align="stretch">
      {shift.quotas.map(({ company_id: companyId, quota, assigned_count: assignedCount }) => {
        const addedCount = addedPeople.filter((person) => person.company_id === companyId).length;
        const isExceeded = assignedCount + addedCount > quota;
        return (
          <QuotaTile
            key={companyId}
            title={getCompanyName(companyId, projectValue)}
            isExceeded={isExceeded}
          >
            <Text color="onSurfaceVariant">{t('planning.staffing.quota')} </Text>
            {assignedCount}
            {addedCount > 0 && (
              <Text weight="semibold" color={isExceeded ? 'onErrorContainer' : 'primaryText'}>
                {` + ${addedCount}`}
              </Text>
            )}{' '}
            {t('planning.staffing.quotaOf', { quota })}
          </QuotaTile>
        );
      })}
      {showsUnreserved && (
        <QuotaTile title={t('planning.staffing.withoutQuota')}>
          {t('planning.staffing.positionsLeft', { count: unreservedCount })}
        </QuotaTile>
      )}
    </Row>
  );
}

function QuotaTile({ title, isExceeded, children }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const backgroundColor = isExceeded ? colors.errorContainer : colors.background;
  return (
    <Column
      gap="none"
      accessible
      style={[styles.tile, isLargeText && styles.fullWidth, { backgroundColor }]}
    >
      <Row gap="xs">
        {isExceeded && <Icon name="alert-circle" size={14} color="onErrorContainer" />}
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {title}
        </Text>
      </Row>
      <Text weight="semibold" tabular>
        {children}
      </Text>
    </Column>
  );
}

function AssigneeToggle({ assignees, selection }) {
  const { isChoosing, showAssignees, showCandidates } = selection;
  if (!usePermission('schedule.staff') || assignees.length === 0) return null;
  const hasWarnings = assignees.some(({ workload }) => hasWarning(workload));
  return (
    <Touchable
      aria-label={joinDetails(
        t('planning.staffing.assignedPeople'),
        hasWarnings && t('planning.staffing.hasWarnings'),
      )}
      aria-expanded={!isChoosing}
      onPress={isChoosing ? showAssignees : showCandidates}
      style={styles.toggle}
    >
      <Text weight="semibold">{t('planning.staffing.assigned')}</Text>
      <Row grow style={styles.avatars}>
        {assignees.slice(0, MAX_AVATAR_COUNT).map(({ assignment }) => (
          <Avatar key={assignment.id} name={assignment.display_name} size={30} />
        ))}
        {assignees.length > MAX_AVATAR_COUNT && (
          <Text variant="small" weight="semibold" color="onSurfaceVariant">
            +{assignees.length - MAX_AVATAR_COUNT}
          </Text>
        )}
      </Row>
      {hasWarnings && <Icon name="alert" size={18} color="warning" />}
      <Icon name={isChoosing ? 'chevron-down' : 'chevron-up'} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  grow: { flex: 1 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.input,
  },
  fullWidth: { flexBasis: '100%' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  avatars: { gap: 2, overflow: 'hidden' },
});
