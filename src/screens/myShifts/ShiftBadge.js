import { Badge } from '../../components/Badge';
import { StatusChip } from '../../components/StatusChip';
import { t } from '../../i18n';
import { countMinutes } from '../../utils/duration';
import { OfferStatusBadge } from '../openShifts/OfferStatusBadge';

const COUNTDOWN_MINUTES = 60;
const CHANGE_ICONS = { new: 'star-four-points', changed: 'update' };

/** The most urgent state of a coming shift. */
export function ShiftBadge({ shift, change, offerStatus, now }) {
  if (change) {
    return (
      <Badge
        tone="warning"
        icon={CHANGE_ICONS[change.type]}
        label={t(`myShifts.changes.${change.type}`)}
      />
    );
  }
  const minutesUntilStart = countMinutes(now, shift.starts_at);
  if (offerStatus && minutesUntilStart > 0) return <OfferStatusBadge status={offerStatus} />;
  if (shift.state === 'no_show') return <StatusChip status="noShow" />;
  if (shift.state === 'coming') return <StatusChip status="coming" />;
  if (minutesUntilStart <= 0) return <StatusChip status="planned" label={t('myShifts.started')} />;
  const countdown = t('myShifts.startsIn', { count: minutesUntilStart });
  return (
    <StatusChip
      status="planned"
      label={minutesUntilStart < COUNTDOWN_MINUTES ? countdown : undefined}
    />
  );
}
