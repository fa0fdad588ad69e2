import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { TimeRange } from '../../components/TimeRange';
import { Touchable } from '../../components/Touchable';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { countMinutes } from '../../utils/duration';
import { OfferStatusBadge } from '../openShifts/OfferStatusBadge';
import { RowDetails, RowNote, RowSummary } from './RowParts';
import { useDescribeWork } from './useDescribeWork';

const COUNTDOWN_MINUTES = 60;
const CHANGE_ICONS = { new: 'star-four-points', changed: 'update' };

/** A coming shift. The next one can be confirmed here; the others in the sheet that `onOpen` shows. */
export function ShiftRow({ shift, change, offerStatus, isNext, now, confirmation, onOpen }) {
  const { timeZone } = useProject();
  const describeWork = useDescribeWork();
  const isOffered = offerStatus === 'offered' || offerStatus === 'taken';
  const offersConfirmation = isNext && shift.state === 'assigned' && !isOffered;

  return (
    <>
      <Touchable onPress={onOpen}>
        <RowSummary
          day={shift.day}
          title={<TimeRange start={shift.starts_at} end={shift.ends_at} timeZone={timeZone} />}
          subtitle={
            <>
              {describeWork(shift)}
              {shift.note && !isNext ? <NoteMark /> : null}
            </>
          }
        >
          <ShiftBadge {...{ shift, change, offerStatus, now }} />
        </RowSummary>
        {shift.note && isNext ? (
          <RowDetails>
            <RowNote text={shift.note} numberOfLines={4} />
          </RowDetails>
        ) : null}
      </Touchable>
      {offersConfirmation && (
        <RowDetails>
          <Button
            mode="tonal"
            size="compact"
            icon="check"
            label={t('myShifts.confirm')}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate(shift, true)}
          />
        </RowDetails>
      )}
    </>
  );
}

function NoteMark() {
  return (
    <>
      {' '}
      <Icon name="note-text-outline" size={14} />
    </>
  );
}

export function ShiftBadge({ shift, change, offerStatus, now }) {
  if (change) {
    return (
      <Badge
        tone="warning"
        icon={CHANGE_ICONS[change.type]}
        label={t(`myShifts.changes.${change.type}`)}
      />
    );
  }
  const minutesUntilStart = countMinutes(now, shift.starts_at);
  if (offerStatus && minutesUntilStart > 0) return <OfferStatusBadge status={offerStatus} />;
  if (shift.state === 'no_show') return <StatusChip status="noShow" />;
  if (shift.state === 'coming') return <StatusChip status="coming" />;
  if (minutesUntilStart <= 0) return <StatusChip status="planned" label={t('myShifts.started')} />;
  const countdown = t('myShifts.startsIn', { count: minutesUntilStart });
  return (
    <StatusChip
      status="planned"
      label={minutesUntilStart < COUNTDOWN_MINUTES ? countdown : undefined}
    />
  );
}
