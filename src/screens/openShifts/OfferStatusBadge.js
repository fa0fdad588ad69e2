import { Badge } from '../../components/Badge';
import { t } from '../../i18n';

export const APPEARANCE_BY_OFFER_STATUS = {
  offered: { tone: 'primary', icon: 'swap-horizontal' },
  taken: { tone: 'warning', icon: 'timer-sand' },
  declined: { tone: 'error', icon: 'close-circle' },
};

export function OfferStatusBadge({ status }) {
  return (
    <Badge {...APPEARANCE_BY_OFFER_STATUS[status]} label={t(`openShifts.statuses.${status}`)} />
  );
}
