import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TimeRange } from '../../components/TimeRange';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { countMinutes, formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay, formatTimeRange, formatZoneName } from '../../utils/projectTime';
import { ShiftOffer } from '../openShifts/ShiftOffer';
import { RowNote } from './RowParts';
import { ShiftBadge } from './ShiftBadge';
import { useDescribeWork } from './useDescribeWork';

export function ShiftSheet({ shift, change, now, confirmation, onClose }) {
  const { timeZone } = useProject();
  const describeWork = useDescribeWork();
  const isComing = shift.state === 'coming';
  const footer = (isComing || shift.state === 'assigned') && (
    <Button
      mode={isComing ? 'outlined' : 'filled'}
      icon={isComing ? undefined : 'check'}
      label={t(isComing ? 'myShifts.withdraw' : 'myShifts.confirm')}
      isLoading={confirmation.isPending}
      onPress={() => confirmation.mutate(shift, !isComing)}
      grow
    />
  );

  function describePlan(plan) {
    const times = formatTimeRange(plan.start, plan.end, timeZone);
    const lines = [joinDetails(formatDay(plan.day, 'short'), times), describeWork(plan)];
    if (plan.note !== shift.note) lines.push(plan.note || t('myShifts.changes.noNote'));
    return lines.join('\n');
  }

  return (
    <Sheet
      title={formatDay(shift.day, 'long')}
      subtitle={describeWork(shift)}
      footer={footer}
      onClose={onClose}
    >
      <Row justify="space-between" wrap>
        <Column gap="none">
          <TimeRange
            start={shift.starts_at}
            end={shift.ends_at}
            timeZone={timeZone}
            variant="figure"
          />
          <Text color="onSurfaceVariant">
            {joinDetails(
              formatDuration(countMinutes(shift.starts_at, shift.ends_at)),
              formatZoneName(timeZone),
            )}
          </Text>
        </Column>
        <ShiftBadge shift={shift} change={change} now={now} />
      </Row>
      {shift.note ? <RowNote text={shift.note} /> : null}
      {change?.previous && (
        <Notice
          tone="warning"
          icon="update"
          title={t('myShifts.changes.before')}
          message={describePlan(change.previous)}
        />
      )}
      <ShiftOffer shift={shift} now={now} />
    </Sheet>
  );
}
