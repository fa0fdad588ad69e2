import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { TimeRange } from '../../components/TimeRange';
import { Touchable } from '../../components/Touchable';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { RowDetails, RowNote, RowSummary } from './RowParts';
import { ShiftBadge } from './ShiftBadge';
import { useDescribeWork } from './useDescribeWork';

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
          <ShiftBadge shift={shift} change={change} offerStatus={offerStatus} now={now} />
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
