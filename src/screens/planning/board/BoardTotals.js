import { Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { SHIFT_STATUSES } from '../shiftText';
import { sumCells } from './boardRows';

export function BoardTotals({ cells }) {
  if (cells.length === 0) return null;
  const total = sumCells(cells);
  const counts = { assigned: total.assigned_count, required: total.required };
  return (
    <Row gap="xs">
      <Text variant="caption" weight="semibold" tabular>
        {t('planning.board.assignedRatio', counts)}
      </Text>
      {SHIFT_STATUSES.map((status) => (
        <StatusChip
          key={status}
          status={status}
          label={t(`planning.board.statusCounts.${status}`, { count: total[`${status}_count`] })}
        />
      ))}
    </Row>
  );
}
