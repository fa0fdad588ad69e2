import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useMutation } from '../../../hooks/useMutation';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { useBoardFilters } from '../useBoardFilters';
import { countSavedShifts, createShiftFields, getChangedFields } from './shiftForm';

/** Saves or deletes the shift of `form`, and then leaves the editor. See ShiftEditor for the shifts. */
export function useShiftWrites(form, baseShift, latestShift) {
  const navigation = useNavigation();
  const { projectId, timeZone } = useProject();
  const { updateFilters } = useBoardFilters();
  const { showSnackbar, askConfirmation } = useFeedback();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const saveOptionsRef = useRef({});

  function sendShift(api, values) {
    if (!baseShift) {
      const fields = createShiftFields(values, timeZone);
      const body = { ...fields, project_id: projectId, repeat_days: values.repeat_days };
      return api.post('/shifts', { body });
    }
    const changes = getChangedFields(baseShift, values, timeZone);
    if (Object.keys(changes).length === 0) return latestShift;
    const { version } = saveOptionsRef.current.overridesConflict ? latestShift : baseShift;
    return api.patch('/shifts/{id}', { path: { id: baseShift.id }, body: { ...changes, version } });
  }

  function leaveSavedShift(shift, values) {
    allowLeaving();
    updateFilters({ day: shift.day });
    if (saveOptionsRef.current.opensStaffing) {
      navigation.popTo('Staffing', { shiftId: shift.id });
      return;
    }
    const count = countSavedShifts(values);
    showSnackbar(t('planning.editor.saved', { count }));
    navigation.goBack();
  }

  const saving = useFormSubmit(form, sendShift, { onSuccess: leaveSavedShift });

  function submitWith(options) {
    saveOptionsRef.current = options;
    return saving.submit();
  }

  const deletion = useMutation(
    (api) => api.delete('/shifts/{id}', { path: { id: baseShift.id } }),
    {
      onSuccess({ is_archived: isArchived }) {
        allowLeaving();
        showSnackbar(t(isArchived ? 'planning.editor.archived' : 'planning.editor.deleted'));
        navigation.popToTop();
      },
    },
  );

  async function deleteShift() {
    const isConfirmed = await askConfirmation({
      title: t('planning.editor.deleteTitle'),
      message: t('planning.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.mutate();
  }

  return {
    isPending: saving.isPending || deletion.isPending,
    errorMessage: saving.errorMessage,
    hasConflict: saving.error?.code === 'version_conflict',
    saveShift: () => submitWith({}),
    saveAndStaff: () => submitWith({ opensStaffing: true }),
    saveOverLatest: () => submitWith({ overridesConflict: true }),
    deleteShift,
  };
}
