import { useEffect, useEffectEvent, useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFeedback } from '../../hooks/useFeedback';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { usePreference } from '../../hooks/usePreference';
import { useProjectSelection } from '../../hooks/useProject';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { MINUTE_MS } from '../../utils/duration';
import { PinChallenge } from './PinChallenge';
import { PinRecovery } from './PinRecovery';
import { PinSetup } from './PinSetup';

const STEP_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * The way out of kiosk mode: a lead returns to the app, and a kiosk account gets its menu.
 * `purpose` is 'exit', or 'setPin' to close again once a first PIN is set.
 */
export function KioskExitSheet({ pin, purpose, onClose }) {
  const isKioskAccount = useUser().app_role === 'kiosk';
  const { showSnackbar } = useFeedback();
  const [, setHasStartedKiosk] = usePreference('hasStartedKiosk', false);
  const [step, setStep] = useState(pin.status.isSet ? 'challenge' : 'setup');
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
    if (purpose === 'exit') {
      await unlockKiosk('menu');
    } else {
      showSnackbar(t('kiosk.pin.saved'));
      onClose();
    }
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

function KioskMenu({ pin, onChangePin }) {
  const { session, clockSync } = useRuntime();
  const { askConfirmation } = useFeedback();
  const { selectProject } = useProjectSelection();
  const projectCount = usePagedQuery('/projects').items.length;
  const pendingCount = usePendingRecords().length;
  const unsentMessage = t('kiosk.exit.unsent', { count: pendingCount });

  async function signOut() {
    const isConfirmed = await askConfirmation({
      title: t('kiosk.exit.signOutTitle'),
      message:
        pendingCount > 0
          ? `${unsentMessage} ${t('kiosk.exit.unsentKept')}`
          : t('kiosk.exit.signOutMessage'),
      confirmLabel: t('kiosk.exit.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await pin.removePin();
    await session.signOut();
  }

  return (
    <>
      {pendingCount > 0 ? (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={unsentMessage}
          actionLabel={t('kiosk.exit.syncNow')}
          onAction={clockSync.syncNow}
        />
      ) : (
        <Notice tone="success" message={t('kiosk.exit.allSent')} />
      )}
      <Card divided>
        <ListRow icon="dialpad" title={t('kiosk.exit.changePin')} onPress={onChangePin} />
        {projectCount > 1 && (
          <ListRow
            icon="tent"
            title={t('kiosk.exit.switchProject')}
            onPress={() => selectProject(null)}
          />
        )}
        <ListRow
          icon="logout"
          title={t('kiosk.exit.signOut')}
          titleColor="error"
          trailing={null}
          onPress={signOut}
        />
      </Card>
    </>
  );
}
