import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { joinDetails } from '../../utils/joinDetails';
import { getDay } from '../../utils/projectTime';
import { AuditEntrySheet } from './AuditEntrySheet';
import { AuditFilters, listFilterLabels, NO_FILTERS } from './AuditFilters';
import { AuditList } from './AuditList';
import { formatEntity, formatSubject } from './describeEntry';

// It follows no live topic: during a festival the rows would move faster than anyone can read.
function useAuditLog({ day, person, entity, action, record }, search) {
  const query = {
    project_id: useProject().projectId,
    day,
    person: person?.id,
    entity,
    entity_id: record?.id,
    action,
    search,
  };
  return usePagedQuery('/audit', { query });
}

export function AuditLogScreen() {
  const isWide = useIsWide();
  const today = getDay(useNow(), useProject().timeZone);
  const [filters, setFilters] = useState(NO_FILTERS);
  // Null while the search field is closed.
  const [search, setSearch] = useState(null);
  const [openEntry, setOpenEntry] = useState(null);
  const sentSearch = useDebouncedValue(search?.trim() || null);
  const log = useAuditLog(filters, sentSearch);
  const isSearching = search !== null;

  function replaceFilters(newFilters) {
    setFilters(newFilters);
    setSearch(null);
  }

  function showRecordHistory() {
    const label = joinDetails(formatEntity(openEntry.entity), formatSubject(openEntry));
    replaceFilters({ ...NO_FILTERS, record: { id: openEntry.entity_id, label } });
    setOpenEntry(null);
  }

  const header = (
    <ScreenHeader title={t('audit.title')}>
      {isWide ? (
        <IconButton icon="refresh" label={t('audit.refresh')} onPress={log.refetch} />
      ) : (
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={t(isSearching ? 'audit.closeSearch' : 'common.search')}
          onPress={() => setSearch(isSearching ? null : '')}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isFullWidth={isWide}>
      <View style={isWide && styles.wideControls}>
        {(isWide || isSearching) && (
          <SearchField
            label={t('audit.searchLabel')}
            value={search ?? ''}
            onChange={setSearch}
            autoFocus={!isWide}
            style={[styles.search, isWide && styles.wideSearch]}
          />
        )}
        <View style={isWide && styles.wideFilters}>
          <AuditFilters filters={filters} today={today} onChange={setFilters} />
        </View>
      </View>
      <QueryState query={log}>
        {({ items }) =>
          items.length > 0 ? (
            <AuditList key={log.key} query={log} today={today} onOpenEntry={setOpenEntry} />
          ) : (
            <NoEntries
              filterLabels={listFilterLabels(filters, sentSearch)}
              onClear={() => replaceFilters(NO_FILTERS)}
              onRefresh={log.refetch}
            />
          )
        }
      </QueryState>
      {openEntry && (
        <AuditEntrySheet
          entry={openEntry}
          onShowHistory={showRecordHistory}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}

function NoEntries({ filterLabels, onClear, onRefresh }) {
  return (
    <ScrollContent onRefresh={onRefresh}>
      {filterLabels.length > 0 ? (
        <NoMatchState filterLabels={filterLabels} onClear={onClear} />
      ) : (
        <EmptyState icon="history" title={t('audit.empty')} message={t('audit.emptyHint')}>
          <Button mode="tonal" icon="refresh" label={t('audit.refresh')} onPress={onRefresh} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  wideControls: { flexDirection: 'row', alignItems: 'center' },
  wideSearch: { width: 320, marginRight: 0 },
  wideFilters: { flex: 1 },
});
