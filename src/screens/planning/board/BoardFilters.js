import { FilterBar, FilterChip } from '../../../components/FilterBar';
import { statuses } from '../../../constants/statuses';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { createDayOptions, createRecordOptions } from '../options';
import { SHIFT_STATUSES } from '../shiftText';

const STATUS_OPTIONS = SHIFT_STATUSES.map((status) => ({
  value: status,
  label: t(`common.statuses.${status}`),
  icon: statuses[status].icon,
}));

export function BoardFilters({ board: { filters, updateFilters, days } }) {
  const projectValue = useProject();
  const isWide = useIsWide();
  const companyOptions = createRecordOptions(projectValue.companyById, filters.company);

  function selectDay(day) {
    updateFilters(isWide ? { day: day ?? filters.day, isSingleDay: day !== null } : { day });
  }

  return (
    <FilterBar>
      <FilterChip
        label={t('planning.day')}
        value={isWide && !filters.isSingleDay ? null : filters.day}
        options={createDayOptions(days, projectValue)}
        onChange={selectDay}
        isRequired={!isWide}
      />
      {companyOptions.length > 0 && (
        <FilterChip
          label={t('planning.company')}
          value={filters.company}
          options={companyOptions}
          onChange={(company) => updateFilters({ company })}
        />
      )}
      <FilterChip
        label={t('planning.role')}
        value={filters.role}
        options={createRecordOptions(projectValue.jobRoleById, filters.role)}
        onChange={(role) => updateFilters({ role })}
      />
      <FilterChip
        label={t('planning.status')}
        value={filters.status}
        options={STATUS_OPTIONS}
        onChange={(status) => updateFilters({ status })}
      />
    </FilterBar>
  );
}
