import { useState } from 'react';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';

/**
 * The writes of the staffing sheet. They run one at a time and share `isPending` and
 * `errorMessage`, which lasts until the selection changes. `onDone` follows an assignment or a
 * finalization.
 */
export function useStaffingActions(shift, selection, onDone) {
  const { showSnackbar, askConfirmation } = useFeedback();
  const [refusedSelectionKey, setRefusedSelectionKey] = useState(null);
  const { mutate, isPending, errorMessage } = useMutation((api, write) => write(api), {
    onError: () => setRefusedSelectionKey(selection.key),
  });
  const undo = useMutation((api, write) => write(api));
  const showUndoable = (message, revert) =>
    showSnackbar(message, { actionLabel: t('common.undo'), onAction: () => undo.mutate(revert) });
  const postShiftAction = (api, pathTemplate) => api.post(pathTemplate, { path: { id: shift.id } });

  /** Resolves to the new assignments, or to null when the user declines to overstaff. */
  async function postAssignments(api, finalize) {
    const userIds = selection.people.map((person) => person.user_id);
    const body = { shift_id: shift.id, user_ids: userIds, finalize };
    try {
      return await api.post('/assignments', { body: { ...body, refuse_overstaffing: true } });
    } catch (refusal) {
      if (refusal.code !== 'overstaffing_unconfirmed') throw refusal;
    }
    const isConfirmed = await askConfirmation({
      title: t('planning.staffing.overstaffTitle'),
      message: t('planning.staffing.overstaffMessage', { required: shift.required }),
      confirmLabel: t('planning.staffing.overstaffConfirm'),
    });
    return isConfirmed ? api.post('/assignments', { body }) : null;
  }

  async function assignPeople(api, finalize) {
    const created = await postAssignments(api, finalize);
    if (!created) return;
    const message = joinDetails(
      t('planning.staffing.assignedDone', { count: created.items.length }),
      finalize && t('planning.staffing.finalizedDone'),
    );
    showUndoable(message, async () => {
      for (const { id } of created.items) await api.delete('/assignments/{id}', { path: { id } });
    });
    selection.resetSelection();
    onDone();
  }

  async function replacePerson(api) {
    const { replaced, people } = selection;
    const { display_name: name } = await api.post('/assignments/{id}/replace', {
      path: { id: replaced.id },
      body: { user_id: people[0].user_id },
    });
    showSnackbar(
      t('planning.staffing.replacedDone', { name, replacedName: replaced.display_name }),
    );
    selection.showAssignees();
  }

  async function confirmRemoval({ id, display_name: name }) {
    const isConfirmed = await askConfirmation({
      title: t('planning.staffing.removeTitle', { name }),
      message: shift.status === 'finalized' && t('planning.staffing.unfinalizeWarning'),
      confirmLabel: t('planning.staffing.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    selection.showAssignees();
    await mutate(async (api) => {
      await api.delete('/assignments/{id}', { path: { id } });
      showSnackbar(t('planning.staffing.removedDone', { name }));
    });
  }

  async function finalizeShift(api) {
    await postShiftAction(api, '/shifts/{id}/finalize');
    showUndoable(t('planning.staffing.finalizedDone'), () =>
      postShiftAction(api, '/shifts/{id}/unfinalize'),
    );
    onDone();
  }

  async function unfinalizeShift(api) {
    await postShiftAction(api, '/shifts/{id}/unfinalize');
    showSnackbar(t('planning.staffing.unfinalizedDone'));
  }

  return {
    isPending,
    errorMessage: selection.key === refusedSelectionKey ? errorMessage : null,
    assignPeople: (shouldFinalize) => mutate((api) => assignPeople(api, shouldFinalize)),
    replacePerson: () => mutate(replacePerson),
    removePerson: confirmRemoval,
    finalizeShift: () => mutate(finalizeShift),
    unfinalizeShift: () => mutate(unfinalizeShift),
  };
}
