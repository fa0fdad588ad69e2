import { Badge } from '../../components/Badge';
import { t } from '../../i18n';

export const ACTION_LOOKS = {
  create: { icon: 'plus', tone: 'success' },
  update: { icon: 'pencil', tone: 'primary' },
  delete: { icon: 'trash-can-outline', tone: 'error' },
};

export function ActionBadge({ action }) {
  return <Badge {...ACTION_LOOKS[action]} label={t(`audit.actions.${action}`)} />;
}
