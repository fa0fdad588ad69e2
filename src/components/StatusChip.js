import { statuses } from '../constants/statuses';
import { t } from '../i18n';
import { Badge } from './Badge';

/** `status` is a key of `statuses`. `count` fills "N short" and "N min late"; `label` replaces the word. */
export function StatusChip({ status, count, label, ...badgeProps }) {
  return (
    <Badge
      {...statuses[status]}
      {...badgeProps}
      label={label ?? t(`common.statuses.${status}`, { count })}
    />
  );
}
