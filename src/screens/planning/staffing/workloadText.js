import { t } from '../../../i18n';
import { formatDuration } from '../../../utils/duration';
import { joinDetails } from '../../../utils/joinDetails';
import { formatTime, formatTimeRange } from '../../../utils/projectTime';
import { getShiftName } from '../shiftText';

export function hasWarning(workload) {
  return workload.overlap !== undefined || workload.short_rest_minutes !== undefined;
}

/** Returns the overlap, or else the short rest, or else null. */
export function formatWarning({ overlap, short_rest_minutes: restMinutes }, projectValue) {
  if (overlap) {
    return t('planning.staffing.overlap', {
      duration: formatDuration(overlap.minutes),
      name: getShiftName(overlap, projectValue),
      times: formatTimeRange(overlap.starts_at, overlap.ends_at, projectValue.timeZone),
    });
  }
  if (restMinutes === undefined) return null;
  return t('planning.staffing.shortRest', { duration: formatDuration(restMinutes) });
}

/** Returns "Works until 18:00" or "Free all day"; with a warning to show instead, ''. */
export function formatAvailability(workload, timeZone) {
  const formatBoundary = (key, instant) =>
    instant && t(`planning.staffing.${key}`, { time: formatTime(instant, timeZone) });
  const otherWork = joinDetails(
    formatBoundary('worksUntil', workload.works_until),
    formatBoundary('worksFrom', workload.works_from),
  );
  return otherWork || hasWarning(workload) ? otherWork : t('planning.staffing.freeAllDay');
}

export function formatPlannedHours(workload) {
  if (workload.planned_minutes === 0) return t('planning.staffing.noPlannedHours');
  return t('planning.staffing.plannedHours', {
    duration: formatDuration(workload.planned_minutes),
  });
}
