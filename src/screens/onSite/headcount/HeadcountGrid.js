import { useState } from 'react';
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

const NAME_WIDTH = { narrow: 72, wide: 180 };
// The width that the screen margins, the card's padding and the navigation rail take.
const FRAME_WIDTH = { narrow: 44, wide: 124 };
const MIN_CELL_WIDTH = 52;
const CHARACTER_WIDTH = 8;

/** Returns the range of slots that fits the window, at first around the current one. */
function useSlotRange(totals) {
  const { width, fontScale } = useWindowDimensions();
  const layout = useIsWide() ? 'wide' : 'narrow';
  const [chosenStart, setStart] = useState(null);

  const longestCount = Math.max(
    ...totals.map(({ present, required }) => `${present}/${required}`.length),
  );
  const cellWidth =
    Math.max(MIN_CELL_WIDTH, longestCount * CHARACTER_WIDTH + 8) * Math.max(1, fontScale);
  const fittingCount = Math.floor((width - FRAME_WIDTH[layout] - NAME_WIDTH[layout]) / cellWidth);
  const count = Math.min(totals.length, Math.max(1, fittingCount));
  const currentIndex = totals.findIndex(({ phase }) => phase === 'current');
  const start = Math.max(
    0,
    Math.min(totals.length - count, chosenStart ?? currentIndex - Math.floor(count / 2)),
  );

  return {
    nameWidth: NAME_WIDTH[layout],
    sliceSlots: (items) => items.slice(start, start + count),
    showEarlier: start > 0 ? () => setStart(start - count) : null,
    showLater: start + count < totals.length ? () => setStart(start + count) : null,
  };
}

/** Posts by hours. The hours page sideways, so the post names and the header stay in view. */
export function HeadcountGrid({ headcount: { slots, rows }, onRefresh, onOpenPost }) {
  const { postById, timeZone } = useProject();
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

  return (
    <View style={styles.grid}>
      <HeadcountSummary totals={totals} shortPosts={posts.filter(isShortNow)} pager={pager} />
      <HeaderRow {...rowProps} cells={sliceSlots(totals)} />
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
  const { count, label, shortage } = describeTotals(totals);
  return (
    <>
      <CountCard
        count={count}
        label={label}
        chip={shortage > 0 && <StatusChip status="short" count={shortage} />}
      >
        <FindPeopleButton shortPosts={shortPosts} />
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
  pager: { marginRight: -spacing.sm },
  list: { paddingBottom: spacing.lg },
  legend: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
