import { ApiError } from '../../api/ApiError';
import { limits } from '../../constants/limits';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { t } from '../../i18n';

/** Sends `action` for `entries`, and returns the results. Only a successful one has a `version`. */
export async function sendReview(api, action, entries, reason) {
  const results = [];
  for (let start = 0; start < entries.length; start += limits.pageSize) {
    const versions = entries
      .slice(start, start + limits.pageSize)
      .map(({ id, version }) => ({ id, version }));
    const body = { action, entries: versions, reason };
    results.push(...(await api.post('/time-entries/review', { body })).results);
  }
  return results;
}

/** Reviews one entry and returns its new `{id, version}`. A refusal rejects with its message. */
export async function reviewEntry(api, action, entry, reason) {
  const [result] = await sendReview(api, action, [entry], reason);
  if (result.version) return result;
  throw new ApiError(409, { code: result.outcome, message: t(`hours.refusals.${result.outcome}`) });
}

/** Returns a function that announces a decision in a snackbar, whose Undo reopens the entry. */
export function useDecisionSnackbar() {
  const { showSnackbar } = useFeedback();
  const undo = useMutation(
    (api, entry) => reviewEntry(api, 'reopen', entry, t('hours.undoReason')),
    { onSuccess: () => showSnackbar(t('hours.reopened')) },
  );
  return (message, decidedEntry) =>
    showSnackbar(message, {
      actionLabel: t('common.undo'),
      onAction: () => undo.mutate(decidedEntry),
    });
}
