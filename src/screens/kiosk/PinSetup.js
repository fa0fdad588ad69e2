import { useState } from 'react';
import { t } from '../../i18n';
import { PIN_LENGTH } from '../../services/kioskPin';
import { PinPad } from './PinPad';

/** Asks for a new PIN twice, and then awaits `onChosen(pin)`. */
export function PinSetup({ onChosen }) {
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handlePin(pin) {
    setHasMismatch(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) await onChosen(pin);
    else setFirstPin(firstPin === null ? pin : null);
  }

  return (
    <PinPad
      prompt={firstPin ? t('kiosk.pin.repeat') : t('kiosk.pin.choose', { count: PIN_LENGTH })}
      error={hasMismatch && t('kiosk.pin.mismatch')}
      onComplete={handlePin}
    />
  );
}
