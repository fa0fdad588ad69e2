import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { FilterBar } from '../../../components/FilterBar';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Skeleton } from '../../../components/Skeleton';
import { spacing } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/projectTime';
import { HoursFilters, listFilterLabels } from './HoursFilters';
import { HoursHeader } from './HoursHeader';
import { HoursList } from './HoursList';
import { listRows } from './listRows';
import { SelectionActions } from './SelectionActions';
import { SummaryTiles } from './SummaryTiles';
import { useHoursFilters } from './useHoursFilters';
import { useHoursQueries } from './useHoursQueries';
import { useSelection } from './useSelection';

const STATUSES_WITH_READY_SECTION = [null, 'ready', 'corrected'];

export function HoursScreen() {
  const isWide = useIsWide();
  const canApprove = usePermission('hours.approve');
  const [isSearching, setIsSearching] = useState(false);
  const filterState = useHoursFilters();
  const { filters, changeFilters, clearFilters, pendingDays } = filterState;
  const queries = useHoursQueries(filterState);
  const { summary, entries, entryQuery } = queries;
  const rows = listRows(queries, filters.status);

  const selection = useSelection(
    rows.filter((row) => row.type === 'entry').map((row) => row.item),
    STATUSES_WITH_READY_SECTION.includes(filters.status) ? summary.data?.sections.ready : undefined,
    JSON.stringify([entryQuery, filters.status]),
  );
  const changeStatus = (status) => changeFilters({ status });

  function toggleSearch() {
    changeFilters({ search: '' });
    setIsSearching(!isSearching);
  }

  const hasSelectableEntries = Boolean(entries.data) && selection.readyCount + selection.count > 0;
  const selectionActions = canApprove && hasSelectableEntries && (
    <SelectionActions
      selection={selection}
      readyScope={{ ...entryQuery, snapshot: summary.data?.snapshot }}
      isWide={isWide}
      isDisabled={summary.isPreviousData || entries.isPreviousData}
    />
  );
  const overview = (
    <Column>
      <SummaryTiles
        isWide={isWide}
        summary={summary.data}
        eventCount={queries.events.data?.total_count ?? 0}
        status={filters.status}
        onChangeStatus={changeStatus}
      />
      {canApprove && pendingDays && rows.length > 0 && (
        <DayDoneNotice day={filters.day} pendingDays={pendingDays} onChange={changeFilters} />
      )}
    </Column>
  );
  const searchProps = {
    label: t('hours.searchPeople'),
    value: filters.search,
    onChange: (search) => changeFilters({ search }),
  };
  const filterChips = (
    <HoursFilters filters={filters} pendingDays={pendingDays} onChange={changeFilters} />
  );

  function renderContent() {
    if (rows.length === 0 && queries.hasPendingList) return <Skeleton />;
    if (rows.length === 0) {
      const sentFilters = { ...filters, search: entryQuery.search };
      return (
        <ScrollContent onRefresh={queries.main.refetch}>
          <HoursEmptyState filters={sentFilters} onClear={clearFilters} />
        </ScrollContent>
      );
    }
    return (
      <HoursList
        query={queries.main}
        rows={rows}
        isWide={isWide}
        showsDay={!filters.day}
        selection={canApprove ? selection : null}
        onChangeStatus={changeStatus}
        header={isWide ? null : overview}
      />
    );
  }

  return (
    <Screen
      isFullWidth={isWide}
      header={
        <HoursHeader {...{ isWide, isSearching }} day={filters.day} onToggleSearch={toggleSearch} />
      }
      footer={!isWide && selectionActions}
    >
      {isWide ? (
        <Column style={styles.controls}>
          {overview}
          <Row>
            <SearchField {...searchProps} style={styles.wideSearch} />
            {filterChips}
            {selectionActions}
          </Row>
        </Column>
      ) : (
        <>
          {(isSearching || filters.search !== '') && (
            <View style={styles.controls}>
              <SearchField {...searchProps} autoFocus />
            </View>
          )}
          <FilterBar>{filterChips}</FilterBar>
        </>
      )}
      <QueryState query={queries.main}>{renderContent}</QueryState>
    </Screen>
  );
}

/** Confirms that `day` has nothing left to decide, and offers the next day that has. */
function DayDoneNotice({ day, pendingDays, onChange }) {
  if (!day || pendingDays.some((pending) => pending.day === day)) return null;
  const nextDay = pendingDays[0]?.day;
  return (
    <Notice
      tone="success"
      message={t('hours.dayDone', { day: formatDay(day) })}
      actionLabel={nextDay && t('hours.goToDay', { day: formatDay(nextDay, 'short') })}
      onAction={() => onChange({ day: nextDay })}
    />
  );
}

function HoursEmptyState({ filters, onClear }) {
  const navigation = useNavigation();
  const canCorrect = usePermission('hours.correct');
  const filterLabels = listFilterLabels(filters, useProject().companyById);
  if (filterLabels.length > 0)
    return <NoMatchState filterLabels={filterLabels} onClear={onClear} />;
  return (
    <EmptyState
      icon="clipboard-clock-outline"
      title={t('hours.emptyTitle')}
      message={t('hours.emptyMessage')}
    >
      {canCorrect ? (
        <Button
          mode="tonal"
          icon="plus"
          label={t('hours.addForgotten')}
          onPress={() => navigation.navigate('AddTimeEntry')}
        />
      ) : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  wideSearch: { width: 220, flexShrink: 1 },
});
