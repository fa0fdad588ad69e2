import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SheetFrame } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../hooks/useFeedback';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { isLocked } from '../flags';
import { formatEvent, formatInstant, getEventField } from '../formatting';
import { ReasonSheet } from '../ReasonSheet';
import { PendingSheet } from './PendingSheet';
import { PersonHeading } from './PersonHeading';
import { createPlannedBar, TimeBars } from './TimeBars';
import { useClockEvent } from './useFormSources';

function listBars(event, entry) {
  const isPeriod = Date.parse(event.clock_in) <= Date.parse(event.clock_out);
  return [
    createPlannedBar(entry.planned_start, entry.planned_end),
    {
      label: t('hours.bars.entry'),
      start: entry.clock_in,
      end: entry.clock_out,
      color: 'onSurfaceVariant',
    },
    // A lone clock-out has no period to draw.
    (isPeriod || !event.clock_out) && {
      label: t('hours.bars.event'),
      start: event.clock_in,
      end: event.clock_out,
      color: 'error',
      textColor: 'error',
    },
  ];
}

/** A refused or unmatched clock event, which a checker applies or dismisses. */
export function ClockEventScreen({ route: { params } }) {
  const navigation = useNavigation();
  const { timeZone } = useProject();
  const canCorrect = usePermission('hours.correct');
  const query = useClockEvent(params.eventId);
  if (!query.data) return <PendingSheet title={t('hours.event.title')} query={query} />;
  const { event, entry } = query.data;

  return (
    <SheetFrame
      title={t('hours.event.title')}
      onClose={navigation.goBack}
      footer={canCorrect && <DismissButton event={event} />}
    >
      <PersonHeading record={event} />
      <Notice
        tone="warning"
        icon="gesture-tap"
        title={formatEvent(event, timeZone)}
        message={t(`hours.outcomes.${event.outcome}`)}
      />
      <Text variant="small" color="onSurfaceVariant">
        {joinDetails(
          event.sender_name,
          event.source && t(`common.sources.${event.source}`),
          t('hours.history.received', { time: formatInstant(event.received_at, timeZone) }),
        )}
      </Text>
      {entry && <TimeBars bars={listBars(event, entry)} />}
      {canCorrect && event.display_name ? <ApplyChoices event={event} entry={entry} /> : null}
    </SheetFrame>
  );
}

/** Each choice opens a form with the tapped time filled in; nothing changes until it is saved. */
function ApplyChoices({ event, entry }) {
  const navigation = useNavigation();
  const eventId = event.id;
  // A clock-in after the entry's own means that the entry should have ended first.
  const isLaterClockIn =
    !event.clock_out && Date.parse(event.clock_in) > Date.parse(entry?.clock_in);
  return (
    <Card divided>
      {entry && (
        <ListRow
          icon="pencil-outline"
          title={t(`hours.event.useAs.${getEventField(event)}`)}
          subtitle={t(isLocked(entry) ? 'hours.event.reopenFirst' : 'hours.event.useHint')}
          onPress={() => navigation.replace('TimeEntry', { entryId: entry.id, eventId })}
        />
      )}
      {entry && isLaterClockIn && (
        <ListRow
          icon="clock-end"
          title={t('hours.event.endEntry')}
          subtitle={t('hours.event.endEntryHint')}
          onPress={() => navigation.push('TimeEntry', { entryId: entry.id })}
        />
      )}
      <ListRow
        icon="plus"
        title={t('hours.event.addSeparate')}
        subtitle={t('hours.event.addHint')}
        onPress={() => navigation.replace('AddTimeEntry', { eventId })}
      />
    </Card>
  );
}

function DismissButton({ event }) {
  const navigation = useNavigation();
  const { showSnackbar } = useFeedback();
  const [isAsking, setIsAsking] = useState(false);

  function finishDismissal() {
    navigation.goBack();
    showSnackbar(t('hours.event.dismissed'));
  }

  return (
    <>
      <Button
        mode="outlined"
        isDestructive
        label={t('hours.event.dismiss')}
        onPress={() => setIsAsking(true)}
        grow
      />
      {isAsking && (
        <ReasonSheet
          purpose="dismiss"
          subtitle={event.display_name}
          send={(api, reason) =>
            api.post('/clock-events/{id}/dismiss', { path: { id: event.id }, body: { reason } })
          }
          onSuccess={finishDismissal}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
