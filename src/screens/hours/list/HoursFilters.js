import { FilterChip } from '../../../components/FilterBar';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDay, listDays } from '../../../utils/projectTime';

const STATUSES = [
  'exception',
  'events',
  'unclocked',
  'ready',
  'corrected',
  'working',
  'approved',
  'rejected',
];

function listDayOptions(project, pendingDays, selectedDay) {
  const countByDay = new Map(pendingDays.map(({ day, pending_count }) => [day, pending_count]));
  // Hours can fall outside the project's dates.
  const days = new Set([
    ...listDays(project.start_date, project.end_date),
    ...countByDay.keys(),
    ...(selectedDay ? [selectedDay] : []),
  ]);
  return [...days].sort().map((day) => ({
    value: day,
    label: formatDay(day),
    shortLabel: formatDay(day, 'short'),
    description: countByDay.has(day)
      ? t('hours.toReview', { count: countByDay.get(day) })
      : undefined,
  }));
}

export function HoursFilters({ filters, pendingDays = [], onChange }) {
  const { project, companyById } = useProject();
  const companyOptions = [...companyById.values()].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <>
      <FilterChip
        label={t('hours.day')}
        value={filters.day}
        options={listDayOptions(project, pendingDays, filters.day)}
        onChange={(day) => onChange({ day })}
      />
      {companyOptions.length > 1 && (
        <FilterChip
          label={t('hours.company')}
          value={filters.companyId}
          options={companyOptions}
          onChange={(companyId) => onChange({ companyId })}
        />
      )}
      <FilterChip
        label={t('hours.status')}
        value={filters.status}
        options={STATUSES.map((value) => ({ value, label: t(`hours.statuses.${value}`) }))}
        onChange={(status) => onChange({ status })}
      />
    </>
  );
}

export function listFilterLabels({ day, companyId, status, search }, companyById) {
  return [
    day && formatDay(day),
    companyById.get(companyId)?.name,
    status && t(`hours.statuses.${status}`),
    search && `“${search}”`,
  ].filter(Boolean);
}
