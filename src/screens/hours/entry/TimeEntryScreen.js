import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../components/Badge';
import { Notice } from '../../../components/Notice';
import { StaleDataNotice } from '../../../components/QueryState';
import { SheetFrame } from '../../../components/Sheet';
import { useQuery } from '../../../hooks/useQuery';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { getEntryBadge, isLocked } from '../flags';
import { CorrectionSheet } from './CorrectionSheet';
import { ApproveButton, RejectButton, ReopenButton } from './DecisionButtons';
import { EntryHistory } from './EntryHistory';
import { EntryOverview } from './EntryOverview';
import { PendingSheet } from './PendingSheet';
import { useClockEvent } from './useFormSources';

/** Params: `entryId`, and the `eventId` of a clock event to apply to it. */
export function TimeEntryScreen({ route: { params } }) {
  const canCorrect = usePermission('hours.correct');
  const eventQuery = useClockEvent(params.eventId);
  const query = useQuery(
    '/time-entries/{id}',
    { path: { id: params.entryId } },
    { topics: ['hours'] },
  );

  if (!query.data) return <PendingSheet title={t('hours.entryTitle')} query={query} />;
  if (params.eventId && !eventQuery.data) {
    return <PendingSheet title={t('hours.entryTitle')} query={eventQuery} />;
  }
  return canCorrect && !isLocked(query.data.entry) ? (
    <CorrectionSheet query={query} event={eventQuery.data?.event} />
  ) : (
    <ReadOnlySheet query={query} />
  );
}

function ReadOnlySheet({ query }) {
  const navigation = useNavigation();
  const canApprove = usePermission('hours.approve');
  const { entry } = query.data;
  const buttons = isLocked(entry) ? (
    <ReopenButton entry={entry} />
  ) : (
    <>
      <RejectButton entry={entry} onDone={navigation.goBack} />
      <ApproveButton entry={entry} onDone={navigation.goBack} />
    </>
  );

  return (
    <SheetFrame
      title={t('hours.entryTitle')}
      badge={<Badge {...getEntryBadge(entry)} />}
      onClose={navigation.goBack}
      footer={canApprove && buttons}
    >
      <StaleDataNotice query={query} />
      <EntryOverview detail={query.data} />
      {canApprove && isLocked(entry) && (
        <Notice icon="lock-outline" message={t(`hours.locked.${entry.status}`)} />
      )}
      <EntryHistory detail={query.data} />
    </SheetFrame>
  );
}
