import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../components/SwitchRow';
import { sizes } from '../../constants/theme';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { usePermission } from '../../hooks/useUser';
import { t } from '../../i18n';

/** The planner's switch that lets crew claim a shift. Other roles see nothing. */
export function OpenForClaimingRow({ shiftId }) {
  const canEdit = usePermission('schedule.edit');
  const { showSnackbar } = useFeedback();
  const path = { id: shiftId };
  const query = useQuery(
    '/shifts/{id}/claiming',
    { path },
    { topics: ['schedule'], isEnabled: canEdit },
  );
  const update = useMutation(
    (api, isOpen) => api.put('/shifts/{id}/claiming', { path, body: { is_open: isOpen } }),
    {
      onSuccess: (_result, isOpen) =>
        showSnackbar(t(isOpen ? 'openShifts.claiming.opened' : 'openShifts.claiming.closed')),
    },
  );
  if (!canEdit) return null;

  return (
    <SwitchRow
      title={t('openShifts.claiming.title')}
      subtitle={t('openShifts.claiming.subtitle')}
      value={query.data?.is_open ?? false}
      isDisabled={!query.data || update.isPending}
      onChange={(isOpen) => update.mutate(isOpen)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingHorizontal: 0, paddingVertical: 0 },
});
