import { Screen } from '../../components/Screen';
import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { KioskSetup } from './KioskSetup';
import { useKioskPin } from './useKioskPin';

export function StartKioskScreen() {
  const pin = useKioskPin();
  const [, setHasStartedKiosk] = usePreference('hasStartedKiosk', false);

  async function startKiosk(digits) {
    await pin.setPin(digits);
    await setHasStartedKiosk(true);
  }

  return (
    <Screen background="surface" header={<ScreenHeader title={t('kiosk.start.title')} />}>
      <KioskSetup message={t('kiosk.start.message')} onPinChosen={startKiosk} />
    </Screen>
  );
}
