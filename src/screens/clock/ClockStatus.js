import { Badge } from '../../components/Badge';
import { DurationFigure } from '../../components/DurationFigure';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { countMinutes } from '../../utils/duration';
import { formatRecentTime } from '../../utils/formatRecentTime';
import { formatTime, formatZoneName } from '../../utils/projectTime';

function describeStatus({ openEntry, breakEntry, workedMinutes, now }, timeZone) {
  if (openEntry) {
    const label = t('clock.clockedInSince', {
      time: formatRecentTime(openEntry.clock_in, now, timeZone),
    });
    const badge = { tone: 'success', icon: 'check-circle', label };
    return { badge, minutes: workedMinutes, caption: t('clock.workedSoFar') };
  }
  if (breakEntry) {
    const label = t('clock.onBreakSince', { time: formatTime(breakEntry.clock_out, timeZone) });
    const minutes = Math.max(0, countMinutes(breakEntry.clock_out, now));
    const badge = { tone: 'primary', icon: 'coffee-outline', label };
    return { badge, minutes, caption: t('clock.breakSoFar') };
  }
  const badge = { icon: 'clock-outline', label: t('clock.notClockedIn') };
  return { badge, caption: formatZoneName(timeZone) };
}

/** The state in words, above the running time, or above the time of day when nothing runs. */
export function ClockStatus({ clock }) {
  const { timeZone } = useProject();
  const { badge, minutes, caption } = describeStatus(clock, timeZone);
  return (
    <Column gap="xs" align="center">
      <Column aria-live="polite">
        <Badge {...badge} isPill />
      </Column>
      {minutes === undefined ? (
        <Text variant="display" tabular>
          {formatTime(clock.now, timeZone)}
        </Text>
      ) : (
        <DurationFigure variant="display" minutes={minutes} />
      )}
      <Text variant="small" color="onSurfaceVariant" align="center">
        {caption}
      </Text>
    </Column>
  );
}
