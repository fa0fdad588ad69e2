import { t } from '../../../i18n';
import { formatDuration } from '../../../utils/duration';
import { joinDetails } from '../../../utils/joinDetails';
import { formatTime, formatTimeRange } from '../../../utils/projectTime';
import { formatTimeOff } from '../../../utils/timeOff';
import { getShiftName } from '../shiftText';

const WARNING_FIELDS = ['unavailable', 'lacks_skill', 'overlap', 'other_project_overlap_minutes'];

export function hasWarning(workload) {
  return (
    WARNING_FIELDS.some((field) => workload[field]) || workload.short_rest_minutes !== undefined
  );
}

export function listWarnings(workload, projectValue) {
  const period = workload.unavailable && formatTimeOff(workload.unavailable, projectValue.timeZone);
  return [
    period && t('planning.staffing.unavailable', { period }),
    workload.lacks_skill && t('planning.staffing.lacksSkill'),
    formatConflict(workload, projectValue),
  ].filter(Boolean);
}

/** Returns the overlap, or else the short rest, or else null. */
function formatConflict(workload, projectValue) {
  const {
    overlap,
    other_project_overlap_minutes: otherProjectMinutes,
    short_rest_minutes: restMinutes,
  } = workload;
  if (overlap) {
    return t('planning.staffing.overlap', {
      duration: formatDuration(overlap.minutes),
      name: getShiftName(overlap, projectValue),
      times: formatTimeRange(overlap.starts_at, overlap.ends_at, projectValue.timeZone),
    });
  }
  if (otherProjectMinutes) {
    return t('planning.staffing.otherProjectOverlap', {
      duration: formatDuration(otherProjectMinutes),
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
