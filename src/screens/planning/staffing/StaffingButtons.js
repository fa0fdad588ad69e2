import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Anchor } from '../../../components/Anchor';
import { Button } from '../../../components/Button';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { isFull, isReadyToFinalize } from '../shiftText';

export function StaffingButtons(props) {
  const { replaced, isChoosing } = props.selection;
  if (replaced) return <ReplaceButtons {...props} />;
  return isChoosing ? <AssignButtons {...props} /> : <ShiftButtons {...props} />;
}

function AssignButtons({ shift, selection, actions }) {
  const isLargeText = useIsLargeText();
  const count = selection.people.length;
  const becomesFull = count > 0 && shift.assigned_count + count >= shift.required;
  const offersFinalize =
    usePermission('schedule.finalize') && becomesFull && shift.status !== 'finalized';
  const [isFinalizing, setIsFinalizing] = useState(false);

  function assignPeople({ shouldFinalize }) {
    if (actions.isPending) return;
    setIsFinalizing(shouldFinalize);
    actions.assignPeople(shouldFinalize);
  }

  return (
    <>
      <Anchor name="assignButton" style={(!offersFinalize || isLargeText) && styles.grow}>
        <Button
          mode={offersFinalize ? 'outlined' : 'filled'}
          label={t(count > 0 ? 'planning.staffing.assignCount' : 'planning.staffing.assign', {
            count,
          })}
          isDisabled={count === 0}
          isLoading={actions.isPending && !isFinalizing}
          onPress={() => assignPeople({ shouldFinalize: false })}
        />
      </Anchor>
      {offersFinalize && (
        <Button
          label={t('planning.staffing.assignAndFinalize')}
          isLoading={actions.isPending && isFinalizing}
          onPress={() => assignPeople({ shouldFinalize: true })}
          style={styles.longLabel}
          grow
        />
      )}
    </>
  );
}

function ReplaceButtons({ selection, actions }) {
  return (
    <>
      <Button mode="outlined" label={t('common.cancel')} onPress={selection.showAssignees} grow />
      <Button
        label={t('planning.staffing.replace')}
        isDisabled={selection.people.length === 0}
        isLoading={actions.isPending}
        onPress={actions.replacePerson}
        grow
      />
    </>
  );
}

function ShiftButtons({ shift, selection, actions }) {
  const canStaff = usePermission('schedule.staff');
  const canFinalize = usePermission('schedule.finalize');
  const isFinalized = shift.status === 'finalized';
  return (
    <>
      {canStaff && (
        <Button
          mode={isFull(shift) ? 'outlined' : 'filled'}
          label={t('planning.staffing.addPeople')}
          onPress={selection.showCandidates}
          grow
        />
      )}
      {canFinalize && isFinalized && (
        <Button
          mode="outlined"
          label={t('planning.staffing.unfinalize')}
          isLoading={actions.isPending}
          onPress={actions.unfinalizeShift}
          grow
        />
      )}
      {canFinalize && !isFinalized && (
        <Button
          icon="check-circle"
          label={t('planning.staffing.finalize')}
          isDisabled={!isReadyToFinalize(shift)}
          isLoading={actions.isPending}
          onPress={actions.finalizeShift}
          grow
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  longLabel: { paddingHorizontal: 0 },
});
