import { useState } from 'react';
import { Button } from '../../components/Button';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { PinPad } from './PinPad';

/** Asks for the stored PIN. `pin` is the result of useKioskPin. */
export function PinChallenge({ pin, onAccepted, onForgotten }) {
  const [hasFailed, setHasFailed] = useState(false);
  const lockedSeconds = Math.ceil((pin.status.lockedUntil - useNow(1000)) / 1000);
  const isLocked = lockedSeconds > 0;

  async function checkPin(digits) {
    if (await pin.verifyPin(digits)) await onAccepted();
    else setHasFailed(true);
  }

  function getError() {
    if (isLocked) return t('kiosk.pin.locked', { count: lockedSeconds });
    return hasFailed ? t('kiosk.pin.wrong') : null;
  }

  return (
    <>
      <PinPad
        prompt={t('kiosk.pin.enter')}
        error={getError()}
        isDisabled={isLocked}
        onComplete={checkPin}
      />
      <Button mode="text" label={t('kiosk.pin.forgot')} onPress={onForgotten} />
    </>
  );
}
