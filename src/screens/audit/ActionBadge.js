import { Badge } from '../../components/Badge';
import { t } from '../../i18n';

export const APPEARANCE_BY_ACTION = {
  create: { icon: 'plus', tone: 'success' },
  update: { icon: 'pencil', tone: 'primary' },
  delete: { icon: 'trash-can-outline', tone: 'error' },
};

export function ActionBadge({ action }) {
  return <Badge {...APPEARANCE_BY_ACTION[action]} label={t(`audit.actions.${action}`)} />;
}
