import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { StatusChip } from '../../../components/StatusChip';
import { t } from '../../../i18n';
import { FindPeopleButton } from '../../openShifts/FindPeopleButton';
import { CountCard } from '../CountCard';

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

/** The bar's count, and the actions that concern the whole bar. */
export function BarSummary({ bar, actions, onAddWalkIn }) {
  const { unnamedCount, shortage } = bar.counts;
  return (
    <Column>
      <BarCount bar={bar} />
      {bar.isToday && shortage > 0 && <FindPeopleButton shortPosts={[bar.post]} />}
      {unnamedCount > 0 && <Notice message={t('onSite.unnamed', { count: unnamedCount })} />}
      {bar.isAnotherLeadsPost && <Notice message={t('onSite.bar.notYourPost')} />}
      {bar.canCheckIn && (
        <Row wrap>
          <Button
            mode="tonal"
            size="compact"
            icon="account-plus-outline"
            label={t('onSite.bar.addWalkIn')}
            onPress={onAddWalkIn}
            grow
          />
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
