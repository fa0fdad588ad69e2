import { usePreference } from './usePreference';
import { useUser } from './useUser';

/** Returns whether the device is a kiosk: always for a kiosk account, and for a lead who started it. */
export function useIsKioskMode() {
  const [hasStartedKiosk] = usePreference('hasStartedKiosk', false);
  return useUser().app_role === 'kiosk' || hasStartedKiosk;
}
