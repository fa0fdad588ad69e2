import { useEffect, useEffectEvent, useState } from 'react';
import { Sheet } from '../../components/Sheet';
import { useFeedback } from '../../hooks/useFeedback';
import { usePreference } from '../../hooks/usePreference';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { MINUTE_MS } from '../../utils/duration';
import { KioskMenu } from './KioskMenu';
import { PinChallenge } from './PinChallenge';
import { PinRecovery } from './PinRecovery';
import { PinSetup } from './PinSetup';

const STEP_TIMEOUT_MS = 2 * MINUTE_MS;

/** The way out of kiosk mode: a lead returns to the app, and a kiosk account gets its menu. */
export function KioskExitSheet({ pin, onClose }) {
  const isKioskAccount = useUser().app_role === 'kiosk';
  const { showSnackbar } = useFeedback();
  const [, setHasStartedKiosk] = usePreference('hasStartedKiosk', false);
  // A restored backup can hold a lead's kiosk mode without the keychain's PIN.
  const [step, setStep] = useState(pin.status.isSet ? 'challenge' : 'recovery');
  const closeSheet = useEffectEvent(onClose);

  // An abandoned sheet would block the scanner, or leave the menu unlocked.
  useEffect(() => {
    const timer = setTimeout(() => closeSheet(), STEP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [step]);

  async function unlockKiosk(nextStep) {
    if (isKioskAccount) setStep(nextStep);
    else await setHasStartedKiosk(false);
  }

  async function savePin(digits) {
    await pin.setPin(digits);
    showSnackbar(t('kiosk.pin.saved'));
    setStep('menu');
  }

  return (
    <Sheet title={t(`kiosk.exit.titles.${step}`)} onClose={onClose}>
      {step === 'setup' && <PinSetup onChosen={savePin} />}
      {step === 'challenge' && (
        <PinChallenge
          pin={pin}
          onAccepted={() => unlockKiosk('menu')}
          onForgotten={() => setStep('recovery')}
        />
      )}
      {step === 'recovery' && <PinRecovery onAccepted={() => unlockKiosk('setup')} />}
      {step === 'menu' && <KioskMenu pin={pin} onChangePin={() => setStep('setup')} />}
    </Sheet>
  );
}
