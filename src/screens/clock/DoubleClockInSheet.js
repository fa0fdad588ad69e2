import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDay, formatTime, getDay } from '../../utils/projectTime';
import { useDoubleClockIn } from './useDoubleClockIn';

function getReason({ openClockIn, refusedRecord }, isOverdue) {
  if (!openClockIn) return 'overlap';
  if (isOverdue) return 'overdue';
  return refusedRecord ? 'refused' : 'known';
}

/** Opens when the last tap of `tapStore`, of useTapRecording, was a double clock-in. */
export function DoubleClockInSheet({ clock, tapStore, onClockIn }) {
  const { timeZone } = useProject();
  const { doubleClockIn, dismissDoubleClockIn } = useDoubleClockIn(tapStore, clock.openEntry);
  if (!doubleClockIn) return null;

  const { openClockIn, refusedRecord } = doubleClockIn;
  const reason = getReason(doubleClockIn, clock.isOverdue);
  const title = openClockIn
    ? t('clock.double.title', { time: formatTime(openClockIn, timeZone) })
    : t('clock.double.overlapTitle');
  const day = openClockIn && formatDay(getDay(openClockIn, timeZone), 'long');

  function clockInAnyway() {
    dismissDoubleClockIn();
    onClockIn(refusedRecord);
  }

  return (
    <Sheet title={title} onClose={dismissDoubleClockIn}>
      <Text variant="input" color="onSurfaceVariant">
        {t(`clock.double.${reason}`, { day })}
      </Text>
      <Column>
        {reason === 'overdue' ? (
          <>
            <Button size="large" label={t('clock.double.endAndClockIn')} onPress={clockInAnyway} />
            <Button
              mode="outlined"
              label={t('clock.stayClockedIn')}
              onPress={dismissDoubleClockIn}
            />
          </>
        ) : (
          <Button size="large" label={t('clock.acknowledge')} onPress={dismissDoubleClockIn} />
        )}
        {reason === 'known' && (
          <Button mode="outlined" label={t('clock.double.clockInAnyway')} onPress={clockInAnyway} />
        )}
      </Column>
    </Sheet>
  );
}
