import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { t } from '../../i18n';

/** Returns a function that takes an archived record of that `kind` back into use. */
export function useRestoreRecord(kind) {
  const { showSnackbar } = useFeedback();
  return useMutation(
    (api, { id }) => api.patch(`${kind.path}/{id}`, { path: { id }, body: { is_archived: false } }),
    { onSuccess: ({ name }) => showSnackbar(t('setup.restored', { name })) },
  ).mutate;
}

/** `removeRecord(record)` asks first. The server archives a record that is in use. */
export function useRemoveRecord(kind, onRemoved) {
  const { askConfirmation, showSnackbar } = useFeedback();
  const restoreRecord = useRestoreRecord(kind);

  function reportRemoval(removal, record) {
    if (removal?.is_archived) {
      showSnackbar(t('setup.archived', { name: record.name }), {
        actionLabel: t('common.undo'),
        onAction: () => restoreRecord(record),
      });
    } else {
      showSnackbar(t('setup.deleted', { name: record.name }));
    }
    onRemoved();
  }

  const { mutate, isPending } = useMutation(
    (api, { id }) => api.delete(`${kind.path}/{id}`, { path: { id } }),
    { onSuccess: reportRemoval },
  );

  async function removeRecord(record) {
    const isConfirmed = await askConfirmation({
      title: t('setup.removeTitle', { name: record.name }),
      message: t(`setup.${kind.name}.removeMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await mutate(record);
  }

  return { removeRecord, isPending };
}
