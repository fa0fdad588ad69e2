import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDay, formatTime, getDay } from '../../utils/projectTime';

function getReason({ openClockIn, refusedRecord }, isOverdue) {
  if (!openClockIn) return 'overlap';
  if (isOverdue) return 'overdue';
  return refusedRecord ? 'refused' : 'known';
}

/** Explains a double clock-in; see useClockActions for `doubleClockIn`. */
export function DoubleClockInSheet({ doubleClockIn, isOverdue, onClockIn, onClose }) {
  const { timeZone } = useProject();
  const { openClockIn } = doubleClockIn;
  const reason = getReason(doubleClockIn, isOverdue);
  const title = openClockIn
    ? t('clock.double.title', { time: formatTime(openClockIn, timeZone) })
    : t('clock.double.overlapTitle');
  const day = openClockIn && formatDay(getDay(openClockIn, timeZone), 'long');

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="input" color="onSurfaceVariant">
        {t(`clock.double.${reason}`, { day })}
      </Text>
      <Column>
        {reason === 'overdue' ? (
          <>
            <Button size="large" label={t('clock.double.endAndClockIn')} onPress={onClockIn} />
            <Button mode="outlined" label={t('clock.stayClockedIn')} onPress={onClose} />
          </>
        ) : (
          <Button size="large" label={t('clock.acknowledge')} onPress={onClose} />
        )}
        {reason === 'known' && (
          <Button mode="outlined" label={t('clock.double.clockInAnyway')} onPress={onClockIn} />
        )}
      </Column>
    </Sheet>
  );
}
