import { Notice } from '../../components/Notice';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { t } from '../../i18n';

export function SyncFailureNotice(noticeProps) {
  return (
    <Notice
      tone="error"
      icon="cloud-alert-outline"
      title={t('clock.sync.failingTitle')}
      message={t('clock.sync.failingMessage', { count: usePendingRecords().length })}
      {...noticeProps}
    />
  );
}
