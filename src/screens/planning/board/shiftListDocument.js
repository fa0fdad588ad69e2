import { fetchAllPages } from '../../../api/fetchAllPages';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatTimeRange, formatZoneName } from '../../../utils/projectTime';
import { getPostName, getRoleName } from '../shiftText';
import { groupByField } from './boardRows';

const COLUMNS = [
  { label: t('planning.print.time') },
  { label: t('planning.role') },
  { label: t('planning.post') },
  { label: t('planning.print.assigned'), align: 'right' },
  { label: t('planning.status') },
  { label: t('planning.print.people') },
  { label: t('planning.print.note') },
];

function createRow(shift, projectValue) {
  return [
    formatTimeRange(shift.starts_at, shift.ends_at, projectValue.timeZone),
    getRoleName(shift, projectValue),
    getPostName(shift, projectValue),
    `${shift.assigned_count}/${shift.required}`,
    t(`common.statuses.${shift.status}`),
    shift.people.join(', '),
    shift.note,
  ];
}

/** Returns the print document of the shifts that match the board's filters, on `day` or all days. */
export async function loadShiftListDocument(api, projectValue, board, day) {
  const { project, timeZone } = projectValue;
  const shifts = await fetchAllPages(api, '/projects/{id}/shifts', {
    path: { id: project.id },
    query: { ...board.filterQuery, day, with_people: true },
  });
  const shiftsByDay = groupByField(shifts, 'day');
  return {
    title: t('planning.print.title'),
    subtitle: joinDetails(project.name, formatZoneName(timeZone), ...board.filterLabels),
    sections: (day ? [day] : [...shiftsByDay.keys()]).map((sectionDay) => ({
      heading: formatDay(sectionDay, 'long'),
      columns: COLUMNS,
      rows: (shiftsByDay.get(sectionDay) ?? []).map((shift) => createRow(shift, projectValue)),
    })),
  };
}
