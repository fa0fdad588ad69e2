import { useFeedback } from '../../hooks/useFeedback';
import { useProject } from '../../hooks/useProject';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';

/** Returns a function that queues a captured photo for an entry, and resolves to whether it did. */
export function useAttachPhoto() {
  const { outbox, photoUpload, services } = useRuntime();
  const { showSnackbar } = useFeedback();
  const { project } = useProject();
  const user = useUser();

  return async function attachPhoto(entry, photoUri) {
    const photoName = services.createId();
    try {
      await services.photos.savePhoto(photoName, photoUri);
      await outbox.enqueuePhoto({
        ownerId: user.id,
        photoName,
        details: {
          personName: user.display_name,
          projectName: project.name,
          timeZone: project.time_zone,
        },
        payload: {
          id: entry.id,
          kind: 'clock',
          project_id: project.id,
          user_id: user.id,
          source: 'self',
          clock_in: entry.clock_in,
        },
      });
    } catch {
      showSnackbar(t('clock.photo.notSaved'));
      return false;
    }
    photoUpload.uploadPhotos();
    return true;
  };
}
