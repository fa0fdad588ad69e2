import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { createKioskPin } from '../../services/kioskPin';

// An unreadable PIN must not open the kiosk; the account's password still does.
const UNREADABLE_STATUS = { isSet: true, lockedUntil: 0 };

/** Returns `{status, setPin, verifyPin, removePin}`. `status` is null, then `{isSet, lockedUntil}`. */
export function useKioskPin() {
  const services = useServices();
  const userId = useUser().id;
  const kioskPin = useMemo(() => createKioskPin(services, userId), [services, userId]);
  const [status, setStatus] = useState(null);

  useEffect(() => {
    kioskPin.loadStatus().then(setStatus, () => setStatus(UNREADABLE_STATUS));
  }, [kioskPin]);

  async function reloadStatus(result) {
    setStatus(await kioskPin.loadStatus());
    return result;
  }

  return {
    status,
    setPin: (pin) => kioskPin.setPin(pin).then(reloadStatus),
    verifyPin: (pin) => kioskPin.verifyPin(pin).then(reloadStatus),
    removePin: kioskPin.removePin,
  };
}
