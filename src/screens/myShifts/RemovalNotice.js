import { Notice } from '../../components/Notice';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDay, formatTimeRange } from '../../utils/projectTime';

/** Lists the coming shifts that the user was taken off. `changes` is a result of useShiftChanges. */
export function RemovalNotice({ changes: { removedPlans, dismissRemovals } }) {
  const { timeZone } = useProject();
  if (removedPlans.length === 0) return null;
  const lines = removedPlans.map(
    ({ day, start, end }) =>
      `${formatDay(day, 'compact')}, ${formatTimeRange(start, end, timeZone)}`,
  );
  return (
    <Notice
      tone="warning"
      icon="calendar-remove"
      title={t('myShifts.changes.removed', { count: lines.length })}
      message={lines.join('\n')}
      actionLabel={t('myShifts.changes.dismiss')}
      onAction={dismissRemovals}
    />
  );
}
