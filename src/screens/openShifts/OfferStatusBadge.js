import { Badge } from '../../components/Badge';
import { t } from '../../i18n';

export const OFFER_LOOKS = {
  offered: { tone: 'primary', icon: 'swap-horizontal' },
  taken: { tone: 'warning', icon: 'timer-sand' },
  declined: { tone: 'error', icon: 'close-circle' },
};

export function OfferStatusBadge({ status }) {
  return <Badge {...OFFER_LOOKS[status]} label={t(`openShifts.statuses.${status}`)} />;
}
