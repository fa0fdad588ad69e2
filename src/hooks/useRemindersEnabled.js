import { t } from '../i18n';
import { useFeedback } from './useFeedback';
import { usePreference } from './usePreference';
import { useServices } from './useRuntime';

/**
 * Returns `[isEnabled, setEnabled]`. Enabling asks for the system's permission, and explains a
 * refusal. Show the choice only where `useServices().notifications.isSupported`.
 */
export function useRemindersEnabled() {
  const { notifications } = useServices();
  const { showSnackbar } = useFeedback();
  const [isEnabled, storeEnabled] = usePreference('areRemindersEnabled', false);

  async function setEnabled(shouldEnable) {
    if (shouldEnable && !(await notifications.requestPermission())) {
      showSnackbar(t('myShifts.reminders.permissionDenied'), {
        actionLabel: t('myShifts.openSettings'),
        onAction: notifications.openSettings,
      });
      return;
    }
    await storeEnabled(shouldEnable);
  }

  return [isEnabled, setEnabled];
}
