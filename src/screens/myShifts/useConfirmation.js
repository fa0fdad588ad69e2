import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { t } from '../../i18n';

/** Returns the mutation `mutate(shift, isComing)`, which calls `onSaved(shift)` and offers an undo. */
export function useConfirmation(onSaved) {
  const { showSnackbar } = useFeedback();
  const confirmation = useMutation(
    (api, shift, isComing) =>
      api.put('/me/assignments/{id}/confirmation', {
        path: { id: shift.assignment_id },
        body: { is_coming: isComing },
      }),
    {
      onSuccess(_result, shift, isComing) {
        onSaved(shift);
        showSnackbar(t(isComing ? 'myShifts.confirmed' : 'myShifts.withdrawn'), {
          actionLabel: t('common.undo'),
          onAction: () => confirmation.mutate(shift, !isComing),
        });
      },
    },
  );
  return confirmation;
}
