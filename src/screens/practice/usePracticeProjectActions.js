import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { getDeviceTimeZone } from '../../utils/timeZones';
import { useHasClosedTour, usePracticeNavigation } from './usePracticeTour';

/** Starts, resumes, restarts and deletes `practiceProject`, which is undefined while none exists. */
export function usePracticeProjectActions(practiceProject, clockMethod) {
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const { askConfirmation, showSnackbar } = useFeedback();
  const openProject = useProject()?.project;
  const { enterProject, leaveProject } = usePracticeNavigation();
  const [, setHasClosedTour] = useHasClosedTour();

  function sendStart(api, restart) {
    const timeZone = openProject?.time_zone ?? getDeviceTimeZone();
    return api.post('/practice', {
      body: { clock_method: clockMethod, time_zone: timeZone, restart },
    });
  }

  async function openStartedProject({ id }) {
    setHasClosedTour(false);
    if (id === openProject?.id) navigation.goBack();
    else enterProject(id);
    if (practiceProject && id !== practiceProject.id) {
      await outbox.removeProjectRecords(practiceProject.id);
    }
  }

  async function closeDeletedProject() {
    showSnackbar(t('practice.deleted'));
    if (openProject?.is_practice) leaveProject();
    await outbox.removeProjectRecords(practiceProject.id);
  }

  const start = useMutation(sendStart, {
    onSuccess: openStartedProject,
    showsErrorSnackbar: false,
  });
  const deletion = useMutation((api) => api.delete('/practice'), {
    onSuccess: closeDeletedProject,
  });

  const confirmAction = (action) =>
    askConfirmation({
      title: t(`practice.${action}.title`),
      message: t(`practice.${action}.message`),
      confirmLabel: t(`practice.${action}.confirm`),
      isDestructive: true,
    });

  return {
    isPending: start.isPending || deletion.isPending,
    errorMessage: start.errorMessage,
    startTour: () => start.mutate(false),
    async restartTour() {
      if (await confirmAction('restart')) await start.mutate(true);
    },
    async deleteProject() {
      if (await confirmAction('delete')) await deletion.mutate();
    },
  };
}
