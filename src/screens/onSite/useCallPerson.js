import { Linking } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { t } from '../../i18n';

/** Returns `callPerson({phone})`, which opens the dialer, or shows the number without one. */
export function useCallPerson() {
  const { showSnackbar } = useFeedback();
  return async function callPerson({ phone }) {
    try {
      await Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`);
    } catch {
      showSnackbar(t('onSite.callFailed', { phone }));
    }
  };
}
