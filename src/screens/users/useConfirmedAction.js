import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { t } from '../../i18n';

/**
 * Returns `{run, isPending}` for a write that asks first. Its texts are those of
 * `users.actions.<name>`, with `values`; `send` is that of useMutation.
 */
export function useConfirmedAction(name, { values, send, isDestructive = true }) {
  const { askConfirmation, showSnackbar } = useFeedback();
  const getText = (key) => t(`users.actions.${name}.${key}`, values);
  const { mutate, isPending } = useMutation(send, {
    onSuccess: () => showSnackbar(getText('done')),
  });

  async function run() {
    const isConfirmed = await askConfirmation({
      title: getText('title'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      isDestructive,
    });
    if (isConfirmed) await mutate();
  }

  return { run, isPending };
}
