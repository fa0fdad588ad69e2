import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { Chip } from '../../../components/Chip';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { FilterChip } from '../../../components/FilterBar';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { t } from '../../../i18n';
import { normalizeSearch } from '../../../utils/search';
import { useDoublePressGuard } from '../useDoublePressGuard';
import { listRows } from './rollCallRows';

const GROUPINGS = [
  { value: 'post', label: t('onSite.rollCall.byPost') },
  { value: 'company', label: t('onSite.rollCall.byCompany') },
];

/** The people of `groups` to tick off, below the `summary` and the filters. */
export function RollCallList({
  groups,
  grouping,
  ticks: { safeIds, toggleTick },
  summary,
  onChangeGrouping,
  onRefresh,
}) {
  const guardPress = useDoublePressGuard();
  const [search, setSearch] = useState('');
  const [isMissingOnly, setIsMissingOnly] = useState(false);
  const searchText = normalizeSearch(search);
  const isVisible = ({ userId, name }) =>
    !(isMissingOnly && safeIds.has(userId)) &&
    (searchText === '' || normalizeSearch(name).includes(searchText));

  function clearFilters() {
    setSearch('');
    setIsMissingOnly(false);
  }

  function renderRow({ item }) {
    if (item.type === 'header') {
      const detail = t('onSite.rollCall.groupCount', { safe: item.safeCount, count: item.count });
      return <SectionHeader title={item.title} detail={detail} style={styles.groupHeader} />;
    }
    const { userId, name, detail } = item.person;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <ListRow
          role="checkbox"
          aria-checked={safeIds.has(userId)}
          title={name}
          subtitle={detail}
          trailing={<CheckMark isChecked={safeIds.has(userId)} />}
          onPress={() =>
            isMissingOnly ? guardPress(() => toggleTick(userId)) : toggleTick(userId)
          }
        />
      </CardSegment>
    );
  }

  const missingOnlyLabel = t('onSite.rollCall.missingOnly');
  const filters = groups.length > 0 && (
    <>
      <SearchField value={search} onChange={setSearch} />
      <Row wrap>
        <FilterChip
          label={t('onSite.rollCall.groupBy')}
          value={grouping}
          options={GROUPINGS}
          onChange={onChangeGrouping}
          isRequired
        />
        <Chip
          role="checkbox"
          aria-checked={isMissingOnly}
          icon={isMissingOnly ? 'check' : undefined}
          label={missingOnlyLabel}
          isSelected={isMissingOnly}
          onPress={() => setIsMissingOnly(!isMissingOnly)}
        />
      </Row>
    </>
  );

  function renderEmptyState() {
    if (groups.length === 0) {
      return (
        <EmptyState
          icon="account-group-outline"
          title={t('onSite.rollCall.emptyTitle')}
          message={t('onSite.rollCall.emptyMessage')}
        />
      );
    }
    if (searchText === '') {
      return (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('onSite.rollCall.completeTitle')}
          message={t('onSite.rollCall.completeMessage')}
        />
      );
    }
    return (
      <NoMatchState
        filterLabels={[search, isMissingOnly && missingOnlyLabel]}
        onClear={clearFilters}
      />
    );
  }

  return (
    <VirtualList
      data={listRows(groups, safeIds, isVisible)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column>
          {summary}
          {filters}
        </Column>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  groupHeader: { paddingTop: spacing.row, paddingBottom: 6 },
});
