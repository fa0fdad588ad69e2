import { useFeedback } from '../../hooks/useFeedback';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';

/** The kiosk's camera state. An open camera stays open after a restart. */
export function useBadgeCamera() {
  const { scanner } = useServices();
  const { showSnackbar } = useFeedback();
  const [isOpen, setIsOpen] = usePreference('isKioskCameraOpen', false);

  function reportUnavailable() {
    setIsOpen(false);
    showSnackbar(t('kiosk.camera.unavailable'));
  }

  return {
    isSupported: scanner.isSupported,
    isOpen: isOpen && scanner.isSupported,
    reportUnavailable,
    closeCamera: () => setIsOpen(false),
    async openCamera() {
      const isGranted = await scanner.requestPermission().catch(() => false);
      if (isGranted) setIsOpen(true);
      else reportUnavailable();
    },
  };
}
