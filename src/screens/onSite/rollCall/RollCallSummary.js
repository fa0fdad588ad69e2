import { Notice } from '../../../components/Notice';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { StatusChip } from '../../../components/StatusChip';
import { useFeedback } from '../../../hooks/useFeedback';
import { t } from '../../../i18n';
import { formatAge } from '../../../utils/duration';
import { CountCard } from '../CountCard';

export function RollCallSummary({ people, unnamedCount, ticks, now }) {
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
