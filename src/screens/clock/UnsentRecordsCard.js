import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';

/** Shows the device's unsent records while nobody is signed in. */
export function UnsentRecordsCard() {
  const count = useStore(useRuntime().outbox.store, (state) => state.records.length);
  if (count === 0) return null;
  return (
    <Notice tone="warning" icon="cloud-upload-outline" title={t('common.toSync', { count })} />
  );
}
