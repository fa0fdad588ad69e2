import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { t } from '../../../i18n';
import { isApprovable } from '../flags';
import { ReasonSheet } from '../ReasonSheet';
import { reviewEntry, useDecisionSnackbar } from '../review';

export function ApproveButton({ entry, onDone }) {
  const announceDecision = useDecisionSnackbar();
  const approval = useMutation((api) => reviewEntry(api, 'approve', entry), {
    onSuccess: (approvedEntry) => {
      onDone();
      announceDecision(t('hours.approvedPerson', { name: entry.display_name }), approvedEntry);
    },
  });
  return (
    <Button
      mode={entry.flags.length > 0 ? 'tonal' : 'filled'}
      icon="check"
      label={t('hours.approve')}
      isDisabled={!isApprovable(entry)}
      isLoading={approval.isPending}
      onPress={approval.mutate}
      grow
    />
  );
}

export function RejectButton({ entry, onDone }) {
  const announceDecision = useDecisionSnackbar();

  function finishRejection(rejectedEntry) {
    onDone();
    announceDecision(t('hours.rejectedPerson', { name: entry.display_name }), rejectedEntry);
  }

  return <ReasonButton action="reject" entry={entry} onSuccess={finishRejection} isDestructive />;
}

export function ReopenButton({ entry }) {
  const { showSnackbar } = useFeedback();
  return (
    <ReasonButton
      action="reopen"
      entry={entry}
      onSuccess={() => showSnackbar(t('hours.reopened'))}
      icon="lock-open-variant-outline"
      grow
    />
  );
}

function ReasonButton({ action, entry, onSuccess, ...buttonProps }) {
  // The entry as it was when the sheet opened, so that a later change is refused.
  const [reviewedEntry, setReviewedEntry] = useState(null);
  return (
    <>
      <Button
        mode="outlined"
        label={t(`hours.${action}`)}
        onPress={() => setReviewedEntry(entry)}
        {...buttonProps}
      />
      {reviewedEntry && (
        <ReasonSheet
          purpose={action}
          subtitle={entry.display_name}
          send={(api, reason) => reviewEntry(api, action, reviewedEntry, reason)}
          onSuccess={onSuccess}
          onClose={() => setReviewedEntry(null)}
        />
      )}
    </>
  );
}
