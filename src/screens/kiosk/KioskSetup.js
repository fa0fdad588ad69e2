import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRoster } from '../../hooks/useRoster';
import { t } from '../../i18n';
import { PinSetup } from './PinSetup';

/** The step before a kiosk runs: it downloads the roster, and awaits `onPinChosen(pin)`. */
export function KioskSetup({ message, onPinChosen }) {
  return (
    <ScrollContent gap="lg">
      <Text variant="input">{message}</Text>
      <RosterStatus />
      <PinSetup onChosen={onPinChosen} />
    </ScrollContent>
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
