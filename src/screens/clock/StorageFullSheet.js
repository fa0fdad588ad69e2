import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';

/** Opens when the last tap of `tapStore`, of useTapRecording, could not be stored. */
export function StorageFullSheet({ tapStore }) {
  const isStorageFull = useStore(tapStore, (state) => state.isStorageFull);
  if (!isStorageFull) return null;

  const closeSheet = () => tapStore.setState({ isStorageFull: false });
  return (
    <Sheet title={t('clock.storageFullTitle')} onClose={closeSheet}>
      <Notice tone="error" icon="database-alert-outline" message={t('clock.storageFullMessage')} />
      <Button size="large" label={t('clock.acknowledge')} onPress={closeSheet} />
    </Sheet>
  );
}
