import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatTimeRange } from '../../../utils/projectTime';
import { getRoleName, getShiftName } from '../shiftText';
import { AssigneeList } from './AssigneeList';
import { CandidateList } from './CandidateList';
import { StaffingButtons } from './StaffingButtons';
import { useStaffingActions } from './useStaffingActions';
import { useStaffingSelection } from './useStaffingSelection';

/**
 * Shows and changes who works a shift, inside a `Frame` that takes SheetFrame's props. With
 * `closesWhenDone` it closes after assigning or finalizing. `onDirtyChange(isDirty)` reports whether
 * people are selected but not assigned, and `onDeleted()` that the shift no longer exists.
 */
export function Staffing({ shiftId, Frame, closesWhenDone, onClose, onDirtyChange, onDeleted }) {
  const navigation = useNavigation();
  const projectValue = useProject();
  const canEdit = usePermission('schedule.edit');
  const canAct = usePermission('schedule.staff', 'schedule.finalize');
  const query = useQuery(
    '/shifts/{id}/staffing',
    { path: { id: shiftId } },
    { topics: ['schedule'] },
  );
  const shift = query.data?.shift;
  const selection = useStaffingSelection(query.data);
  const isDirty = selection.people.length > 0;
  const allowLeaving = useDiscardGuard(Boolean(closesWhenDone) && isDirty);
  const actions = useStaffingActions(shift, selection, () => {
    if (!closesWhenDone) return;
    allowLeaving();
    onClose();
  });

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  const isDeleted = query.error?.status === 404;
  useEffect(() => {
    if (isDeleted) onDeleted?.();
  }, [isDeleted, onDeleted]);

  const editButton = canEdit && (
    <IconButton
      icon="pencil-outline"
      label={t('planning.editShift')}
      color="primaryText"
      onPress={() => navigation.navigate('ShiftEditor', { shiftId })}
    />
  );
  const List = selection.isChoosing ? CandidateList : AssigneeList;

  return (
    <Frame
      title={shift ? getShiftName(shift, projectValue) : t('planning.staffing.title')}
      subtitle={shift && formatSubtitle(shift, projectValue)}
      action={shift && editButton}
      footer={shift && canAct && <StaffingButtons {...{ shift, selection, actions }} />}
      errorMessage={actions.errorMessage}
      onClose={onClose}
    >
      <QueryState query={query}>
        {(staffing) => <List {...{ staffing, selection, actions }} onRefresh={query.refetch} />}
      </QueryState>
    </Frame>
  );
}

function formatSubtitle(shift, projectValue) {
  return joinDetails(
    formatDay(shift.day, 'short'),
    formatTimeRange(shift.starts_at, shift.ends_at, projectValue.timeZone),
    shift.post_id && getRoleName(shift, projectValue),
  );
}
