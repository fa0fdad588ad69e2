import { statusByEntryStatus, statuses } from '../../constants/statuses';
import { t } from '../../i18n';
import { countMinutes, formatDuration } from '../../utils/duration';

// The most serious flag comes first. `column` is the time that the flag casts doubt on.
const FLAGS = {
  no_clock_out: { ...statuses.noClockOut, column: 'clock_out' },
  over_16_hours: { ...statuses.overlong, column: 'clock_out' },
  overlap: { icon: 'layers', tone: 'error', blocksApproval: true },
  clock_event_inside: { icon: 'gesture-tap', tone: 'error', blocksApproval: true },
  forced_clock_out: { icon: 'clock-alert', tone: 'error', column: 'clock_out' },
  refused_clock_event: { icon: 'gesture-tap', tone: 'warning' },
  replaced_clock_out: { icon: 'swap-horizontal', tone: 'warning', column: 'clock_out' },
  device_clock_offset: { icon: 'cellphone-cog', tone: 'warning' },
  late_start: { ...statuses.late, column: 'clock_in' },
  early_end: { ...statuses.late, column: 'clock_out' },
  late_end: { ...statuses.late, column: 'clock_out' },
  early_start: { ...statuses.late, column: 'clock_in' },
  late_upload: { icon: 'cloud-clock', tone: 'warning' },
  unplanned: { icon: 'calendar-question', tone: 'warning' },
};
const PLANNED_FIELDS = { clock_in: 'planned_start', clock_out: 'planned_end' };

function formatDeviation(entry, column) {
  const planned = entry[PLANNED_FIELDS[column]];
  if (!planned || !entry[column]) return '';
  const minutes = Math.abs(countMinutes(planned, entry[column]));
  return minutes < 60 ? t('hours.minutes', { count: minutes }) : formatDuration(minutes);
}

/** Returns the entry's flags as `{name, icon, tone, column, blocksApproval, label, explanation}`. */
export function listFlags(entry) {
  return Object.entries(FLAGS)
    .filter(([name]) => entry.flags.includes(name))
    .map(([name, flag]) => ({
      ...flag,
      name,
      label: t(`hours.flags.${name}.label`, { duration: formatDeviation(entry, flag.column) }),
      explanation: t(`hours.flags.${name}.explanation`),
    }));
}

/** Returns Badge props: the entry's most serious flag, or else its status. */
export function getEntryBadge(entry) {
  const status = statusByEntryStatus[entry.status];
  const statusBadge = { ...statuses[status], label: t(`common.statuses.${status}`) };
  const { icon, tone, label } = listFlags(entry)[0] ?? statusBadge;
  return { icon, tone, label };
}

export function getEventBadge(event) {
  const label = t(event.outcome === 'unmatched' ? 'hours.event.unmatched' : 'hours.event.refused');
  return { icon: 'gesture-tap', tone: 'error', label };
}

export function getUnclockedBadge(assignment) {
  return assignment.state === 'no_show'
    ? { ...statuses.noShow, label: t('common.statuses.noShow') }
    : { icon: 'account-question', tone: 'warning', label: t('hours.neverClocked') };
}

export function isLocked(entry) {
  return entry.status === 'approved' || entry.status === 'rejected';
}

export function isApprovable(entry) {
  return Boolean(entry.clock_out) && !listFlags(entry).some((flag) => flag.blocksApproval);
}
