import { Chip } from '../../components/Chip';
import { FilterBar, FilterChip, SheetChip } from '../../components/FilterBar';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { formatDay } from '../../utils/projectTime';
import { APPEARANCE_BY_ACTION } from './ActionBadge';
import { DayFilterSheet } from './DayFilterSheet';
import { formatEntity } from './describeEntry';
import { PersonFilterSheet } from './PersonFilterSheet';

/** `person` is an AuditPerson, and `record` is `{id, label}`. */
export const NO_FILTERS = { day: null, person: null, entity: null, action: null, record: null };

const ENTITIES = Object.keys(t('audit.entities', { returnObjects: true }));
const HOURS_ENTITIES = ['time_entry', 'export'];
const ORGANIZATION_ENTITIES = ['user', 'permission', 'organization'];

const ACTION_OPTIONS = Object.entries(APPEARANCE_BY_ACTION).map(([value, { icon }]) => ({
  value,
  icon,
  label: t(`audit.actions.${value}`),
}));

/** Leaves out the entities that the server would never return to this role. */
function listEntities(appRole) {
  if (appRole === 'admin') return ENTITIES;
  if (appRole === 'hours_checker') return HOURS_ENTITIES;
  return ENTITIES.filter((entity) => !ORGANIZATION_ENTITIES.includes(entity));
}

export function listFilterLabels({ day, person, entity, action, record }, search) {
  return [
    record?.label,
    day && formatDay(day),
    person?.display_name,
    entity && formatEntity(entity),
    action && t(`audit.actions.${action}`),
    search && `“${search}”`,
  ].filter(Boolean);
}

export function AuditFilters({ filters, today, onChange }) {
  const entities = listEntities(useUser().app_role);
  const getFilterProps = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });

  return (
    <FilterBar>
      {filters.record && (
        <Chip
          label={filters.record.label}
          aria-label={t('audit.showAllRecords')}
          trailingIcon="close"
          isSelected
          onPress={() => onChange({ ...filters, record: null })}
        />
      )}
      <SheetChip
        label={t('audit.day')}
        valueLabel={filters.day && formatDay(filters.day, 'compact')}
        renderSheet={(onClose) => (
          <DayFilterSheet {...getFilterProps('day')} today={today} onClose={onClose} />
        )}
      />
      <SheetChip
        label={t('audit.person')}
        valueLabel={filters.person?.display_name}
        renderSheet={(onClose) => (
          <PersonFilterSheet {...getFilterProps('person')} onClose={onClose} />
        )}
      />
      <FilterChip
        label={t('audit.record')}
        options={entities.map((value) => ({ value, label: formatEntity(value) }))}
        {...getFilterProps('entity')}
      />
      <FilterChip
        label={t('audit.action')}
        options={ACTION_OPTIONS}
        {...getFilterProps('action')}
      />
    </FilterBar>
  );
}
