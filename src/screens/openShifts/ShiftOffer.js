import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { APPEARANCE_BY_OFFER_STATUS } from './OfferStatusBadge';
import { useOwnOfferStatuses } from './useOpenShifts';

const OFFER_ROUTE = '/me/assignments/{id}/offer';

/** Offers one of the user's own shifts to their company, or shows how that offer stands. */
export function ShiftOffer({ shift, now }) {
  const hasCompany = Boolean(useProject().membership?.company_id);
  const statuses = useOwnOfferStatuses();
  const path = { id: shift.assignment_id };
  // The sheet would cover a snackbar, so the refusal shows in it.
  const update = useMutation(
    (api, isOffered) =>
      isOffered ? api.put(OFFER_ROUTE, { path }) : api.delete(OFFER_ROUTE, { path }),
    { showsErrorSnackbar: false },
  );
  if (!statuses || !hasCompany || Date.parse(shift.starts_at) <= now) return null;

  const status = statuses.get(shift.assignment_id);
  const isOffered = status === 'offered' || status === 'taken';
  const offerLabel = t(status ? 'openShifts.offer.again' : 'openShifts.offer.action');
  return (
    <>
      {status && (
        <Notice
          {...APPEARANCE_BY_OFFER_STATUS[status]}
          title={t(`openShifts.offer.titles.${status}`)}
          message={t(`openShifts.offer.messages.${status}`)}
        />
      )}
      {update.error && <Notice tone="error" message={update.errorMessage} />}
      <Button
        mode="outlined"
        size="compact"
        icon={isOffered ? 'undo' : 'swap-horizontal'}
        label={isOffered ? t('openShifts.offer.withdraw') : offerLabel}
        isLoading={update.isPending}
        onPress={() => update.mutate(!isOffered)}
      />
    </>
  );
}
