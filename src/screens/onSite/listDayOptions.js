import { t } from '../../i18n';
import { formatDay, getProjectDay, listDays } from '../../utils/projectTime';

/** Returns the days of `project` as options for a picker, with today marked. */
export function listDayOptions(project, now) {
  const today = getProjectDay(now, project);
  return listDays(project.start_date, project.end_date).map((day) => ({
    value: day,
    label: formatDay(day),
    shortLabel: formatDay(day, 'short'),
    description: day === today ? t('onSite.today') : undefined,
  }));
}
