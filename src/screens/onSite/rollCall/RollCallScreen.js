import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { Chip } from '../../../components/Chip';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { FilterChip } from '../../../components/FilterBar';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PrintButton } from '../../../components/PrintButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { StatusChip } from '../../../components/StatusChip';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { formatAge } from '../../../utils/duration';
import { formatTime } from '../../../utils/projectTime';
import { normalizeSearch } from '../../../utils/search';
import { CountCard } from '../CountCard';
import { createRollCallDocument, groupPeople, listRows } from './rollCallRows';
import { useRollCall } from './useRollCall';
import { useRollCallTicks } from './useRollCallTicks';

const GROUPINGS = [
  { value: 'post', label: t('onSite.rollCall.byPost') },
  { value: 'company', label: t('onSite.rollCall.byCompany') },
];

export function RollCallScreen() {
  const projectValue = useProject();
  const now = useNow();
  const { query, people, unnamedCount } = useRollCall();
  const ticks = useRollCallTicks(now);
  const [grouping, setGrouping] = useState('post');
  const groups = useMemo(
    () => groupPeople(people, grouping, projectValue),
    [people, grouping, projectValue],
  );
  const { fetchedAt } = query;

  const loadDocument = () =>
    createRollCallDocument(
      {
        groups,
        grouping,
        safeIds: ticks.safeIds,
        totalCount: people.length + unnamedCount,
        fetchedAt,
      },
      projectValue,
    );
  const subtitle =
    fetchedAt &&
    t('onSite.rollCall.asOf', {
      time: formatTime(fetchedAt, projectValue.timeZone),
      age: formatAge(fetchedAt, now),
    });
  const header = (
    <ScreenHeader title={t('onSite.rollCall.title')} subtitle={subtitle}>
      <PrintButton
        isIconOnly
        label={t('onSite.rollCall.print')}
        isDisabled={people.length === 0}
        loadDocument={loadDocument}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <QueryState query={query}>
        {() => (
          <RollCallList
            {...{ groups, grouping, ticks }}
            summary={<RollCallSummary {...{ people, unnamedCount, ticks, now }} />}
            onChangeGrouping={setGrouping}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function RollCallSummary({ people, unnamedCount, ticks, now }) {
  const { askConfirmation } = useFeedback();
  const safeCount = people.filter(({ userId }) => ticks.safeIds.has(userId)).length;
  const missingCount = people.length - safeCount;

  async function restartRollCall() {
    const isConfirmed = await askConfirmation({
      title: t('onSite.rollCall.restartTitle'),
      message: t('onSite.rollCall.restartMessage'),
      confirmLabel: t('onSite.rollCall.restart'),
      isDestructive: true,
    });
    if (isConfirmed) ticks.clearTicks();
  }

  const chip =
    missingCount > 0 ? (
      <StatusChip
        status="short"
        label={t('onSite.rollCall.missingCount', { count: missingCount })}
      />
    ) : (
      <StatusChip status="checkedIn" label={t('onSite.rollCall.allSafe')} />
    );

  return (
    <>
      {people.length > 0 && (
        <CountCard
          count={safeCount}
          label={t('onSite.rollCall.ofSafe', { count: people.length })}
          chip={chip}
        >
          <SegmentedProgress
            total={people.length}
            parts={[{ count: safeCount, color: 'success' }]}
          />
          <Notice
            message={
              ticks.startedAt
                ? t('onSite.rollCall.started', { age: formatAge(ticks.startedAt, now) })
                : t('onSite.rollCall.hint')
            }
            actionLabel={ticks.startedAt && t('onSite.rollCall.restart')}
            onAction={restartRollCall}
          />
        </CountCard>
      )}
      {unnamedCount > 0 && (
        <Notice tone="warning" message={t('onSite.rollCall.unnamed', { count: unnamedCount })} />
      )}
    </>
  );
}

function RollCallList({
  groups,
  grouping,
  ticks: { safeIds, toggleTick },
  summary,
  onChangeGrouping,
  onRefresh,
}) {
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
          onPress={() => toggleTick(userId)}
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
  const emptyState =
    groups.length > 0 ? (
      <NoMatchState
        filterLabels={[search, isMissingOnly && missingOnlyLabel]}
        onClear={clearFilters}
      />
    ) : (
      <EmptyState
        icon="account-group-outline"
        title={t('onSite.rollCall.emptyTitle')}
        message={t('onSite.rollCall.emptyMessage')}
      />
    );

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
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  groupHeader: { paddingTop: spacing.row, paddingBottom: 6 },
});
