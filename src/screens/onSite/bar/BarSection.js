import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PrintButton } from '../../../components/PrintButton';
import { QueryState } from '../../../components/QueryState';
import { ScrollContent } from '../../../components/Screen';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { StatusChip } from '../../../components/StatusChip';
import { sizes, spacing } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { FindPeopleButton } from '../../openShifts/FindPeopleButton';
import { CountCard } from '../CountCard';
import { OnSiteFrame } from '../OnSiteFrame';
import { BarPickers } from './BarPickers';
import { createCheckInDocument } from './checkInDocument';
import { CrewGroups } from './CrewGroups';
import { useBarActions } from './useBarActions';
import { useBarView } from './useBarView';
import { WalkInButton } from './WalkInButton';

export function BarSection({ postId, openSection }) {
  const project = useProject();
  const isWide = useIsWide();
  const bar = useBarView(postId);
  const actions = useBarActions(bar.post);

  function selectPost(nextPostId) {
    bar.rememberPost(nextPostId);
    bar.selectDay(bar.isToday ? undefined : bar.day);
    openSection('bars', nextPostId);
  }

  const pickers = <BarPickers bar={bar} onSelectPost={selectPost} />;
  const summary = <BarSummary bar={bar} actions={actions} />;
  const printButton = (
    <PrintButton
      isIconOnly
      label={t('onSite.bar.print')}
      isDisabled={!bar.query.data}
      loadDocument={() => createCheckInDocument(bar, project)}
    />
  );

  return (
    <OnSiteFrame section="bars" openSection={openSection} action={printButton}>
      {isWide ? (
        <View style={styles.wideContent}>
          <View style={styles.sidebar}>
            {pickers}
            {bar.query.data && <ScrollContent>{summary}</ScrollContent>}
          </View>
          <View style={styles.wideList}>
            <QueryState query={bar.query}>
              {() => <CrewGroups bar={bar} actions={actions} />}
            </QueryState>
          </View>
        </View>
      ) : (
        <>
          {pickers}
          <QueryState query={bar.query}>
            {() => <CrewGroups bar={bar} actions={actions} header={summary} />}
          </QueryState>
        </>
      )}
    </OnSiteFrame>
  );
}

function BarCount({ bar: { counts, isToday } }) {
  if (!isToday) {
    return (
      <CountCard
        count={counts.assignedCount}
        label={t('onSite.bar.ofAssigned', { required: counts.totalRequired })}
      >
        <SegmentedProgress
          total={counts.totalRequired}
          parts={[{ count: counts.assignedCount, color: 'primary' }]}
        />
      </CountCard>
    );
  }
  const { presentCount, required, shortage } = counts;
  return (
    <CountCard
      count={presentCount}
      label={required > 0 ? t('onSite.ofPresent', { required }) : t('onSite.present')}
      chip={shortage > 0 && <StatusChip status="short" count={shortage} />}
    >
      {required > 0 && (
        <SegmentedProgress total={required} parts={[{ count: presentCount, color: 'success' }]} />
      )}
    </CountCard>
  );
}

function BarSummary({ bar, actions }) {
  const { unnamedCount, shortage } = bar.counts;
  return (
    <Column>
      <BarCount bar={bar} />
      {bar.isToday && shortage > 0 && <FindPeopleButton shortPosts={[bar.post]} />}
      {unnamedCount > 0 && <Notice message={t('onSite.unnamed', { count: unnamedCount })} />}
      {bar.isAnotherLeadsPost && <Notice message={t('onSite.bar.notYourPost')} />}
      {bar.canCheckIn && (
        <Row wrap>
          <WalkInButton presentCrew={bar.presentCrew} onCheckIn={actions.checkIn} />
          <Button
            mode="tonal"
            size="compact"
            icon="logout"
            label={t('onSite.bar.clockOutAll')}
            isDisabled={bar.presentCrew.length === 0}
            onPress={() => actions.clockOutAll(bar.presentCrew)}
            grow
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  wideContent: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 440 },
  wideList: { flex: 1, maxWidth: sizes.contentWidth + 2 * spacing.screen, paddingTop: spacing.xs },
});
