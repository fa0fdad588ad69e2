import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { t } from '../../../i18n';
import { formatTime } from '../../../utils/projectTime';
import { FindPeopleButton } from '../../openShifts/FindPeopleButton';
import { CountCard } from '../CountCard';
import { listCells, sumCells } from './headcountCells';
import { HeaderRow, PostRow, TotalRow } from './HeadcountRows';
import { useSlotRange } from './useSlotRange';

const MIN_HEIGHT_FOR_FIXED_HEADER = 660;

/** Posts by hours. The hours page sideways, so the post names stay in view. */
export function HeadcountGrid({ headcount: { slots, rows }, onRefresh, onOpenPost }) {
  const { postById, timeZone } = useProject();
  const { height, fontScale } = useWindowDimensions();
  const isHeaderFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_HEADER;
  const posts = rows.map((row) => ({
    id: row.post_id,
    name: postById.get(row.post_id)?.name,
    cells: listCells(row, slots),
  }));
  const totals = sumCells(
    posts.map(({ cells }) => cells),
    slots,
  );
  const { nameWidth, sliceSlots, showEarlier, showLater } = useSlotRange(totals);
  const times = sliceSlots(slots).map((slot) =>
    slot.phase === 'current' ? t('onSite.headcount.now') : formatTime(slot.starts_at, timeZone),
  );
  const rowProps = { nameWidth, times };

  const footer = (
    <>
      <TotalRow {...rowProps} cells={sliceSlots(totals)} />
      <CardSegment isLast style={styles.legend}>
        <Text variant="caption" color="onSurfaceVariant">
          {t('onSite.headcount.legend')}
        </Text>
      </CardSegment>
    </>
  );
  const pager = (showEarlier || showLater) && (
    <Row gap="none" style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('onSite.headcount.earlier')}
        isDisabled={!showEarlier}
        onPress={showEarlier}
      />
      <IconButton
        icon="chevron-right"
        label={t('onSite.headcount.later')}
        isDisabled={!showLater}
        onPress={showLater}
      />
    </Row>
  );

  const header = (
    <>
      <HeadcountSummary totals={totals} shortPosts={posts.filter(isShortNow)} pager={pager} />
      <HeaderRow {...rowProps} cells={sliceSlots(totals)} />
    </>
  );

  return (
    <View style={styles.grid}>
      {isHeaderFixed && header}
      <VirtualList
        data={posts}
        renderItem={({ item }) => (
          <PostRow
            {...rowProps}
            name={item.name}
            cells={sliceSlots(item.cells)}
            onPress={() => onOpenPost(item.id)}
          />
        )}
        keyExtractor={(post) => post.id}
        refreshControl={useRefreshControl(onRefresh)}
        ListHeaderComponent={isHeaderFixed ? null : header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

function isShortNow({ cells }) {
  return cells.some(({ phase, shortage }) => phase === 'current' && shortage > 0);
}

function describeTotals(totals) {
  const current = totals.find(({ phase }) => phase === 'current');
  if (current) {
    const { present, required, shortage } = current;
    const label = required > 0 ? t('onSite.ofPresent', { required }) : t('onSite.present');
    return { count: present, label, shortage };
  }
  const getPeak = (name) => Math.max(...totals.map((total) => total[name]));
  return totals[0].phase === 'past'
    ? { count: getPeak('present'), label: t('onSite.headcount.peakPresent') }
    : { count: getPeak('required'), label: t('onSite.headcount.peakRequested') };
}

function HeadcountSummary({ totals, shortPosts, pager }) {
  const isWide = useIsWide();
  const { count, label, shortage } = describeTotals(totals);
  return (
    <>
      <CountCard
        count={count}
        label={label}
        chip={shortage > 0 && <StatusChip status="short" count={shortage} />}
      >
        <FindPeopleButton shortPosts={shortPosts} style={isWide && styles.wideButton} />
      </CountCard>
      <Row justify="space-between" style={styles.title}>
        <Text role="heading" aria-level={2} variant="denseTitle">
          {t('onSite.headcount.byHour')}
        </Text>
        {pager}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: spacing.screen, paddingTop: 2 },
  title: { minHeight: 44, paddingLeft: 2 },
  wideButton: { alignSelf: 'flex-start' },
  pager: { marginRight: -spacing.sm },
  list: { paddingBottom: spacing.lg },
  legend: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
