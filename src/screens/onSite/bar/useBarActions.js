import { useRef } from 'react';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { useRecordClockEvent } from '../../../hooks/useRecordClockEvent';
import { useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';

/** Returns a lead's actions at `post`. All but `setNoShow` go through the outbox and work offline. */
export function useBarActions(post) {
  const recordClockEvent = useRecordClockEvent();
  const { haptics } = useServices();
  const { showSnackbar, askConfirmation } = useFeedback();
  const savingUserIdsRef = useRef(new Set());

  /** Resolves to the stored record, or to null for a repeated press or a failed write. */
  async function storeRecord(member, fields) {
    const savingUserIds = savingUserIdsRef.current;
    if (savingUserIds.has(member.user_id)) return null;
    savingUserIds.add(member.user_id);
    try {
      return await recordClockEvent(
        { user_id: member.user_id, source: 'lead', ...fields },
        { personName: member.display_name, companyId: member.company_id },
      );
    } catch {
      haptics.signalWarning();
      showSnackbar(t('onSite.bar.notSaved'));
      return null;
    } finally {
      savingUserIds.delete(member.user_id);
    }
  }

  async function undoCheckIn(member) {
    const record = await storeRecord(member, { id: member.check_in_id, kind: 'check_in_undo' });
    if (record) showSnackbar(t('onSite.bar.checkInUndone', { name: member.display_name }));
  }

  async function checkIn(member) {
    const record = await storeRecord(member, {
      kind: 'check_in',
      post_id: post.id,
      shift_id: member.shift_id,
      clock_in: new Date().toISOString(),
    });
    if (!record) return;
    haptics.signalSuccess();
    showSnackbar(t('onSite.bar.checkedIn', { name: member.display_name }), {
      actionLabel: t('common.undo'),
      onAction: () => undoCheckIn({ ...member, check_in_id: record.payload.id }),
    });
  }

  async function clockOut(members, title) {
    const count = members.length;
    const message = t('onSite.bar.clockOutMessage', { count });
    const confirmLabel = t('onSite.bar.clockOut');
    if (!(await askConfirmation({ title, message, confirmLabel }))) return;
    const clockOutTime = new Date().toISOString();
    for (const member of members) {
      if (!(await storeRecord(member, { clock_out: clockOutTime }))) return;
    }
    haptics.signalSuccess();
    showSnackbar(t('onSite.bar.clockedOut', { count }));
  }

  const { mutate: setNoShow } = useMutation(
    (api, member, isNoShow) =>
      api.put('/assignments/{id}/no-show', {
        path: { id: member.assignment_id },
        body: { is_no_show: isNoShow },
      }),
    {
      onSuccess: (_result, member, isNoShow) =>
        showSnackbar(
          t(isNoShow ? 'onSite.bar.markedNoShow' : 'onSite.bar.clearedNoShow', {
            name: member.display_name,
          }),
          {
            actionLabel: t('common.undo'),
            onAction: () => setNoShow(member, !isNoShow),
          },
        ),
    },
  );

  return {
    checkIn,
    undoCheckIn,
    setNoShow,
    clockOutPerson: (member) =>
      clockOut([member], t('onSite.bar.clockOutPersonTitle', { name: member.display_name })),
    clockOutAll: (members) =>
      clockOut(members, t('onSite.bar.clockOutAllTitle', { post: post.name })),
  };
}
