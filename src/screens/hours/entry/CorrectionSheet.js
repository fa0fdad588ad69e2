import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { StaleDataNotice } from '../../../components/QueryState';
import { SheetFrame } from '../../../components/Sheet';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { getEntryBadge } from '../flags';
import { formatEvent, getEventField } from '../formatting';
import { ReasonField } from '../ReasonField';
import { ApproveButton, RejectButton } from './DecisionButtons';
import { EntryHistory } from './EntryHistory';
import { EntryOverview } from './EntryOverview';
import { EntryTimeFields } from './EntryTimeFields';
import { SuggestionCard } from './SuggestionCard';
import { createEditedBar } from './TimeBars';
import { createEntrySchema, useEntryForm } from './useEntryForm';

const schema = createEntrySchema('correct');

function getInitialTimes(entry, event) {
  const field = event && getEventField(event);
  return event?.[field] ? { ...entry, [field]: event[field] } : entry;
}

/** Returns the times that differ from the entry's, as fields of the PATCH body. */
function getChangedTimes(times, entry) {
  return Object.fromEntries(
    Object.entries(times)
      .filter(([field, { instant }]) => instant && Date.parse(instant) !== Date.parse(entry[field]))
      .map(([field, { instant }]) => [field, instant]),
  );
}

/** The form of an undecided entry. With `event`, saving also applies that clock event. */
export function CorrectionSheet({ query, event }) {
  const navigation = useNavigation();
  const { timeZone } = useProject();
  const { showSnackbar } = useFeedback();
  const canApprove = usePermission('hours.approve');
  const { entry, suggestion } = query.data;
  const entryForm = useEntryForm({
    schema,
    defaultValues: { day: entry.day, reason: event ? t('hours.event.applyReason') : '' },
    initialTimes: getInitialTimes(entry, event),
  });
  const { form, values, times } = entryForm;
  const changedTimes = getChangedTimes(times, entry);
  const hasEditedTimes = Boolean(values.clock_in || values.clock_out);
  const isCorrecting = form.formState.isDirty || Boolean(event);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  // The version follows the entry until a time is edited. After that, the user must acknowledge a change.
  const [seenVersion, setSeenVersion] = useState(entry.version);
  if (!hasEditedTimes && seenVersion !== entry.version) setSeenVersion(entry.version);

  function closeSheet() {
    allowLeaving();
    navigation.goBack();
  }

  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (api, { reason }) =>
      api.patch('/time-entries/{id}', {
        path: { id: entry.id },
        body: { ...changedTimes, version: seenVersion, reason, clock_event_id: event?.id },
      }),
    {
      onSuccess: () => {
        closeSheet();
        showSnackbar(t('hours.correctionSaved'));
      },
    },
  );

  function acceptSuggestion(clockOut, reason) {
    entryForm.setInstant('clock_out', clockOut);
    form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true });
  }

  const footer = (
    <>
      {canApprove && <RejectButton entry={entry} onDone={closeSheet} />}
      {canApprove && entry.clock_out && !isCorrecting ? (
        <ApproveButton entry={entry} onDone={closeSheet} />
      ) : (
        <Button label={t('hours.saveCorrection')} isLoading={isPending} onPress={submit} grow />
      )}
    </>
  );
  const hasChangedTimes = Object.keys(changedTimes).length > 0;

  return (
    <SheetFrame
      title={t('hours.correctTitle')}
      badge={<Badge {...getEntryBadge(entry)} />}
      onClose={navigation.goBack}
      errorMessage={errorMessage}
      footer={footer}
    >
      <StaleDataNotice query={query} />
      <EntryOverview
        detail={query.data}
        editedBar={hasChangedTimes ? createEditedBar(t('hours.bars.corrected'), times) : null}
      />
      {seenVersion !== entry.version && !isPending && (
        <Notice
          tone="warning"
          message={t('hours.changedMeanwhile')}
          actionLabel={t('hours.keepMyTimes')}
          onAction={() => setSeenVersion(entry.version)}
        />
      )}
      {event && (
        <Notice
          tone="primary"
          icon="gesture-tap"
          message={t('hours.event.applying', { event: formatEvent(event, timeZone) })}
        />
      )}
      {suggestion && !event && times.clock_out.instant !== suggestion.clock_out && (
        <SuggestionCard suggestion={suggestion} onAccept={acceptSuggestion} />
      )}
      <EntryTimeFields entryForm={entryForm} isSaved={!hasChangedTimes} />
      <ReasonField form={form} purpose="correct" />
      <EntryHistory detail={query.data} />
    </SheetFrame>
  );
}
