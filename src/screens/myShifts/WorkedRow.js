import { Badge } from '../../components/Badge';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { TimeRange } from '../../components/TimeRange';
import { statusByEntryStatus } from '../../constants/statuses';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { countMinutes, formatDuration } from '../../utils/duration';
import { isOpenEntry, isOverdueEntry } from '../../utils/ownEntries';
import { formatTime } from '../../utils/projectTime';
import { RowDetails, RowNote, RowSummary } from './RowParts';
import { useDescribeWork } from './useDescribeWork';

/** A time entry with its approval state, or an ended `shift` without one. */
export function WorkedRow({ entry, shift, now }) {
  const describeWork = useDescribeWork();
  const work = entry ?? shift;
  const reason = entry?.corrected_reason;

  return (
    <>
      <RowSummary
        day={work.day}
        title={<WorkedTimes entry={entry} shift={shift} />}
        subtitle={describeWork(work)}
      >
        {entry ? (
          <EntryTotal entry={entry} shift={shift} now={now} />
        ) : (
          <UnworkedBadge shift={shift} />
        )}
      </RowSummary>
      {reason || shift?.note ? (
        <RowDetails>
          {reason ? <RowNote icon="pencil" text={t('myShifts.reason', { reason })} /> : null}
          {shift?.note ? <RowNote text={shift.note} /> : null}
        </RowDetails>
      ) : null}
    </>
  );
}

function WorkedTimes({ entry, shift }) {
  const { timeZone } = useProject();
  if (!entry) return <TimeRange start={shift.starts_at} end={shift.ends_at} timeZone={timeZone} />;
  if (entry.clock_out) {
    return <TimeRange start={entry.clock_in} end={entry.clock_out} timeZone={timeZone} />;
  }
  return (
    <Text variant="denseTitle" tabular>
      {t('myShifts.since', { time: formatTime(entry.clock_in, timeZone) })}
    </Text>
  );
}

function EntryTotal({ entry, shift, now }) {
  const { project } = useProject();
  const isOpen = isOpenEntry(entry);
  if (isOpen && isOverdueEntry(entry, { shift, project, now })) {
    return <StatusChip status="noClockOut" />;
  }
  const minutes = isOpen
    ? Math.max(0, countMinutes(entry.clock_in, now))
    : (entry.worked_minutes ?? 0);
  const isRejected = entry.status === 'rejected';
  return (
    <>
      <Text
        variant="denseTitle"
        color={isRejected ? 'onSurfaceVariant' : 'onSurface'}
        tabular
        style={isRejected && { textDecorationLine: 'line-through' }}
      >
        {formatDuration(minutes)}
      </Text>
      <StatusChip status={statusByEntryStatus[entry.status]} isPlain />
    </>
  );
}

function UnworkedBadge({ shift }) {
  return shift.state === 'no_show' ? (
    <StatusChip status="noShow" isPlain />
  ) : (
    <Badge icon="minus-circle-outline" label={t('myShifts.noHours')} isPlain />
  );
}
