import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay, formatTimeRange } from '../../utils/projectTime';
import { RowDetails, RowNote } from '../myShifts/RowParts';
import { useDescribeWork } from '../myShifts/useDescribeWork';
import { OfferStatusBadge } from './OfferStatusBadge';
import { ReasonLine } from './ReasonLine';
import { ShiftSummary } from './ShiftSummary';
import { getEligibility } from './useOpenShifts';

const DETAILS_BY_ELIGIBILITY = {
  requested: RequestDetails,
  eligible: EligibleDetails,
  ineligible: ObstacleDetails,
};

export function OpenShiftRow({ openShift }) {
  const { shift, offer_status: offerStatus, vacancy_count: count } = openShift;
  const Details = DETAILS_BY_ELIGIBILITY[getEligibility(openShift)];
  return (
    <>
      <ShiftSummary shift={shift}>
        {offerStatus ? (
          <OfferStatusBadge status={offerStatus} />
        ) : (
          <Badge icon="account-plus-outline" label={t('openShifts.vacancies', { count })} />
        )}
      </ShiftSummary>
      <RowDetails>
        {shift.note ? <RowNote text={shift.note} numberOfLines={4} /> : null}
        <Details openShift={openShift} />
      </RowDetails>
    </>
  );
}

function ObstacleDetails({ openShift }) {
  return openShift.obstacles.map((obstacle) => (
    <ReasonLine key={obstacle} tone="warning" text={t(`openShifts.obstacles.${obstacle}`)} />
  ));
}

function EligibleDetails({ openShift: { id, shift, offer_status: offerStatus } }) {
  const { timeZone } = useProject();
  const describeWork = useDescribeWork();
  const { askConfirmation, showSnackbar } = useFeedback();
  const claim = useMutation((api) => api.post('/open-shifts/{id}/claim', { path: { id } }), {
    onSuccess: () => showSnackbar(t('openShifts.claimed')),
  });
  const take = useMutation((api) => api.post('/shift-offers/{id}/take', { path: { id } }), {
    onSuccess: () => showSnackbar(t('openShifts.taken')),
  });

  // Crew cannot take themselves off a shift, so a claim asks first. A request can be withdrawn.
  async function confirmClaim() {
    const times = formatTimeRange(shift.starts_at, shift.ends_at, timeZone);
    const isConfirmed = await askConfirmation({
      title: t('openShifts.claimQuestion'),
      message: t('openShifts.claimMessage', {
        shift: joinDetails(formatDay(shift.day), times, describeWork(shift)),
      }),
      confirmLabel: t('openShifts.confirmClaim'),
    });
    if (isConfirmed) await claim.mutate();
  }

  return (
    <>
      <ReasonLine
        tone="success"
        text={t(offerStatus ? 'openShifts.fitsOffer' : 'openShifts.fits')}
      />
      <Button
        mode="tonal"
        size="compact"
        label={t(offerStatus ? 'openShifts.take' : 'openShifts.claim')}
        isLoading={claim.isPending || take.isPending}
        onPress={offerStatus ? take.mutate : confirmClaim}
      />
    </>
  );
}

function RequestDetails({ openShift }) {
  const { showSnackbar } = useFeedback();
  const isPending = openShift.offer_status === 'taken';
  const withdrawal = useMutation(
    (api) => api.delete('/handovers/{id}', { path: { id: openShift.handover_id } }),
    { onSuccess: () => isPending && showSnackbar(t('openShifts.requestWithdrawn')) },
  );
  return (
    <>
      <ReasonLine tone="neutral" text={t(`openShifts.requestNotes.${openShift.offer_status}`)} />
      {isPending && <ObstacleDetails openShift={openShift} />}
      <Button
        mode="outlined"
        size="compact"
        label={t(isPending ? 'openShifts.withdrawRequest' : 'openShifts.dismiss')}
        isLoading={withdrawal.isPending}
        onPress={withdrawal.mutate}
      />
    </>
  );
}
