import { Notice } from '../../components/Notice';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { t } from '../../i18n';

/** Without its message, a notice in large text still leaves the clock button uncovered. */
export function SyncFailureNotice({ hasMessage = true, ...noticeProps }) {
  const pendingCount = usePendingRecords().length;
  return (
    <Notice
      tone="error"
      icon="cloud-alert-outline"
      title={t('clock.sync.failingTitle')}
      message={hasMessage && t('clock.sync.failingMessage', { count: pendingCount })}
      {...noticeProps}
    />
  );
}
