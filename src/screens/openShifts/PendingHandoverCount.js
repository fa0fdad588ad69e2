import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { useHandovers } from './useHandovers';

/** The end of the Handovers row in More. */
export function PendingHandoverCount() {
  const { items, hasMore } = useHandovers();
  const textKey = hasMore ? 'openShifts.handovers.pendingMore' : 'openShifts.handovers.pending';
  return (
    <Row gap="xs">
      {items.length > 0 && <Badge tone="warning" label={t(textKey, { count: items.length })} />}
      <Icon name="chevron-right" size={22} />
    </Row>
  );
}
