import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { FilterBar, FilterChip } from '../../../components/FilterBar';
import { PrintButton } from '../../../components/PrintButton';
import { QueryState } from '../../../components/QueryState';
import { ScrollContent } from '../../../components/Screen';
import { spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { getNearestProjectDay } from '../../../utils/projectTime';
import { listDayOptions } from '../listDayOptions';
import { OnSiteFrame } from '../OnSiteFrame';
import { createHeadcountDocument } from './headcountDocument';
import { HeadcountGrid } from './HeadcountGrid';

const POST_TYPES = ['bar', 'gate', 'stage', 'other'];

/** `name` is the query parameter of GET /headcount. */
function listFilters({ companies, jobRoles }) {
  const toOption = ({ id, name, color }) => ({ value: id, label: name, color });
  const postTypeOptions = POST_TYPES.map((value) => ({
    value,
    label: t(`common.postTypes.${value}`),
  }));
  return [
    { name: 'company', label: t('onSite.headcount.company'), options: companies.map(toOption) },
    { name: 'role', label: t('onSite.headcount.role'), options: jobRoles.map(toOption) },
    { name: 'post_type', label: t('onSite.headcount.postType'), options: postTypeOptions },
  ].filter(({ options }) => options.length > 0);
}

export function HeadcountSection({ openSection }) {
  const projectValue = useProject();
  const { project } = projectValue;
  const now = useNow();
  const [chosenDay, setChosenDay] = useState(null);
  const [filterValues, setFilterValues] = useState({});
  const day = chosenDay ?? getNearestProjectDay(now, project);
  const query = useQuery(
    '/headcount',
    { query: { project_id: project.id, day, ...filterValues } },
    { topics: ['presence', 'schedule', 'hours'] },
  );

  const filters = listFilters(projectValue);
  const filterLabels = filters
    .map(({ name, options }) => options.find(({ value }) => value === filterValues[name])?.label)
    .filter(Boolean);

  function renderHeadcount(headcount) {
    if (headcount.rows.length > 0) {
      return (
        <HeadcountGrid
          key={day}
          headcount={headcount}
          onRefresh={query.refetch}
          onOpenPost={(postId) => openSection('map', postId)}
        />
      );
    }
    return (
      <ScrollContent onRefresh={query.refetch}>
        {filterLabels.length > 0 ? (
          <NoMatchState filterLabels={filterLabels} onClear={() => setFilterValues({})} />
        ) : (
          <EmptyState
            icon="calendar-blank-outline"
            title={t('onSite.headcount.emptyTitle')}
            message={t('onSite.headcount.emptyMessage')}
          />
        )}
      </ScrollContent>
    );
  }

  const printButton = (
    <PrintButton
      isIconOnly
      label={t('onSite.headcount.print')}
      isDisabled={!query.data?.rows.length}
      loadDocument={() => createHeadcountDocument(query.data, { day, filterLabels }, projectValue)}
    />
  );

  return (
    <OnSiteFrame section="headcount" openSection={openSection} action={printButton}>
      <View style={styles.filters}>
        <FilterBar>
          <FilterChip
            label={t('onSite.day')}
            value={day}
            options={listDayOptions(project, now)}
            onChange={setChosenDay}
            isRequired
          />
          {filters.map(({ name, label, options }) => (
            <FilterChip
              key={name}
              label={label}
              options={options}
              value={filterValues[name]}
              onChange={(value) => setFilterValues({ ...filterValues, [name]: value ?? undefined })}
            />
          ))}
        </FilterBar>
      </View>
      <QueryState query={query}>{renderHeadcount}</QueryState>
    </OnSiteFrame>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.sm } });
