import { statusByEntryStatus } from '../../constants/statuses';
import { t } from '../../i18n';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';
import {
  formatDay,
  formatDayRange,
  formatTime,
  formatTimeRange,
  formatZoneName,
} from '../../utils/projectTime';

const createColumn = (name, align) => ({ label: t(`payroll.document.${name}`), align });

const TOTAL_COLUMNS = [
  createColumn('company'),
  createColumn('rows', 'right'),
  createColumn('worked', 'right'),
];
const ENTRY_COLUMNS = [
  createColumn('name'),
  createColumn('day'),
  createColumn('work'),
  createColumn('times'),
  createColumn('status'),
  createColumn('worked', 'right'),
];

function groupByCompany(rows) {
  const companyById = new Map();
  for (const row of rows) {
    if (!companyById.has(row.company_id)) {
      companyById.set(row.company_id, { name: row.company, rows: [] });
    }
    companyById.get(row.company_id).rows.push(row);
  }
  return [...companyById.values()].sort((first, second) => first.name.localeCompare(second.name));
}

function formatTotal({ name, rows }) {
  const minutes = rows.reduce((total, row) => total + (row.minutes ?? 0), 0);
  return [name, String(rows.length), formatDuration(minutes)];
}

function formatEntry(row, timeZone) {
  return [
    row.name,
    formatDay(row.day, 'compact'),
    joinDetails(row.role, row.post),
    row.clock_out
      ? formatTimeRange(row.clock_in, row.clock_out, timeZone)
      : t('payroll.document.openSince', { time: formatTime(row.clock_in, timeZone) }),
    t(`common.statuses.${statusByEntryStatus[row.status]}`),
    row.minutes === undefined ? '–' : formatDuration(row.minutes),
  ];
}

/** Returns the print document of the rows that `query` exports: totals, then each company. */
export async function loadHoursDocument(api, project, query) {
  const { items } = await api.get('/export/rows', { query });
  const companies = groupByCompany(items);
  return {
    title: t('payroll.document.title'),
    subtitle: joinDetails(
      project.name,
      formatDayRange(query.from, query.to),
      t(query.approvedOnly ? 'payroll.document.approvedOnly' : 'payroll.document.allStatuses'),
      formatZoneName(project.time_zone),
    ),
    sections: [
      {
        heading: t('payroll.document.totals'),
        columns: TOTAL_COLUMNS,
        rows: [...companies, { name: t('payroll.document.total'), rows: items }].map(formatTotal),
      },
      ...companies.map(({ name, rows }) => ({
        heading: name,
        columns: ENTRY_COLUMNS,
        rows: rows.map((row) => formatEntry(row, project.time_zone)),
      })),
    ],
  };
}
