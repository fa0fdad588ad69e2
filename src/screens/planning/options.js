import { t } from '../../i18n';
import { formatDay, formatTime, listDays } from '../../utils/projectTime';

/** Returns the project's days in order, with any of `extraDays` that lie outside its dates. */
export function listPlanningDays(project, extraDays = []) {
  return [...new Set([...listDays(project.start_date, project.end_date), ...extraDays])].sort();
}

export function getPhaseName(day, projectValue) {
  const phase = projectValue.days.find((projectDay) => projectDay.day === day)?.phase;
  return phase && t(`common.phases.${phase}`);
}

/** `dayStyle` is formatDay's style. */
export function createDayOptions(days, projectValue, dayStyle = 'long') {
  return days.map((day) => ({
    value: day,
    label: formatDay(day, dayStyle),
    shortLabel: formatDay(day, 'short'),
    description: getPhaseName(day, projectValue),
  }));
}

/** Returns the unarchived roles, posts or companies of `recordById`, and the selected one. */
export function createRecordOptions(recordById, selectedId) {
  return [...recordById.values()]
    .filter((record) => !record.is_archived || record.id === selectedId)
    .map(({ id, name, color }) => ({ value: id, label: name, color }));
}

export function createShowOptions({ shows, timeZone }) {
  return shows.map((show) => ({
    value: show.id,
    label: show.name,
    description: `${formatDay(show.day)}, ${formatTime(show.starts_at, timeZone)}`,
  }));
}
