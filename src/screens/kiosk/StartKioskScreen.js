import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePreference } from '../../hooks/usePreference';
import { useRoster } from '../../hooks/useRoster';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { PinSetup } from './PinSetup';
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
      <ScrollContent gap="lg">
        <Text variant="input">{t('kiosk.start.message')}</Text>
        <RosterStatus />
        <PinSetup onChosen={startKiosk} />
      </ScrollContent>
    </Screen>
  );
}

function RosterStatus() {
  const { data, error, refetch } = useRoster();
  if (data?.people.length > 0) {
    return (
      <Notice tone="success" message={t('kiosk.start.ready', { count: data.people.length })} />
    );
  }
  if (data) return <Notice tone="warning" message={t('kiosk.emptyMessage')} />;
  return error ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('kiosk.start.notDownloaded')}
      actionLabel={t('common.retry')}
      onAction={refetch}
    />
  ) : (
    <Notice icon="cloud-download-outline" message={t('kiosk.start.downloading')} />
  );
}
