import { useState } from 'react';
import { Anchor } from '../../../components/Anchor';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { maxFontScales } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { t } from '../../../i18n';
import { formatDuration, MINUTE_MS } from '../../../utils/duration';
import { ReasonSheet } from '../ReasonSheet';
import { sendReview } from '../review';

const BULK_TIMEOUT_MS = 10 * MINUTE_MS;

const countSuccesses = (results) => results.filter((result) => result.version).length;

async function approveSelection(api, selection, readyScope) {
  const pickedCount = countSuccesses(await sendReview(api, 'approve', selection.pickedEntries));
  if (!selection.hasAllReady) return pickedCount;
  const { approved_count } = await api.post('/time-entries/approve-ready', {
    body: { ...readyScope, excluded_ids: selection.excludedIds },
    timeoutMs: BULK_TIMEOUT_MS,
  });
  return pickedCount + approved_count;
}

/**
 * The size of the selection, with its Approve and, when `isWide`, Reject buttons. `readyScope` holds
 * the filters and the snapshot of the summary on screen.
 */
export function SelectionActions({ selection, readyScope, isWide, isDisabled }) {
  const { askConfirmation, showSnackbar } = useFeedback();
  const [entriesToReject, setEntriesToReject] = useState(null);
  const { count } = selection;
  const duration = formatDuration(selection.minutes);
  const size = isWide ? 'compact' : 'regular';

  function announceResult(key, doneCount, expectedCount) {
    const skippedCount = expectedCount - doneCount;
    const skipped = skippedCount > 0 ? ` ${t('hours.skipped', { count: skippedCount })}` : '';
    showSnackbar(t(key, { count: doneCount }) + skipped);
  }

  const approval = useMutation(approveSelection, {
    onSuccess: (approvedCount, approved) =>
      announceResult('hours.approvedCount', approvedCount, approved.count),
  });

  // The closure keeps the selection and snapshot that the question was asked about.
  async function confirmApproval() {
    const isConfirmed = await askConfirmation({
      title: t('hours.approveTitle', { count }),
      message: t('hours.approveMessage', { duration }),
      confirmLabel: t('hours.approve'),
    });
    if (isConfirmed) approval.mutate(selection, readyScope);
  }

  return (
    <>
      <Column gap="none" grow align={isWide ? 'flex-end' : undefined} aria-live="polite">
        <Text
          variant={isWide ? 'body' : 'title'}
          weight="semibold"
          tabular
          maxFontSizeMultiplier={maxFontScales.figure}
        >
          {t('hours.selectedCount', { count })}
        </Text>
        <Text
          variant="small"
          color="onSurfaceVariant"
          tabular
          maxFontSizeMultiplier={maxFontScales.figure}
        >
          {t('hours.inTotal', { duration })}
        </Text>
      </Column>
      {isWide && (
        <Button
          mode="outlined"
          size={size}
          isDestructive
          label={t('hours.reject')}
          // Rejecting takes entries that are on screen, never unloaded pages.
          isDisabled={isDisabled || count === 0 || count !== selection.loadedEntries.length}
          onPress={() => setEntriesToReject(selection.loadedEntries)}
        />
      )}
      <Anchor name="approveButton">
        <Button
          size={size}
          icon="check-all"
          label={count > 0 ? t('hours.approveCount', { count }) : t('hours.approve')}
          isDisabled={isDisabled || count === 0}
          isLoading={approval.isPending}
          onPress={confirmApproval}
        />
      </Anchor>
      {entriesToReject && (
        <ReasonSheet
          purpose="reject"
          subtitle={t('hours.entryCount', { count: entriesToReject.length })}
          send={(api, reason) => sendReview(api, 'reject', entriesToReject, reason)}
          onSuccess={(results) =>
            announceResult('hours.rejectedCount', countSuccesses(results), results.length)
          }
          onClose={() => setEntriesToReject(null)}
        />
      )}
    </>
  );
}
