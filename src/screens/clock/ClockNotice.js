import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { useAnsweredRecords } from '../../hooks/useAnsweredRecords';
import { useFetchTime } from '../../hooks/useFetchTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useProject } from '../../hooks/useProject';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { describeRecord, isPhotoRecord, isRefusedRecord } from '../../utils/clockRecords';
import { formatAge, HOUR_MS } from '../../utils/duration';
import { formatTime } from '../../utils/projectTime';

const REFUSAL_NOTICE_MS = 12 * HOUR_MS;

/** The most urgent of: an unsent tap, recently refused taps, and the age of the shown state. */
export function ClockNotice({ clock }) {
  const navigation = useNavigation();
  const { timeZone } = useProject();
  const isOnline = useIsOnline();
  const userId = useUser().id;
  const isOwnTap = (record) => record.payload.user_id === userId && !isPhotoRecord(record);
  const pendingRecord = usePendingRecords().filter(isOwnTap).at(-1);
  const refusedCount = useAnsweredRecords()
    .filter((record) => clock.now - record.answeredAt < REFUSAL_NOTICE_MS)
    .filter(isOwnTap)
    .filter(isRefusedRecord).length;
  const fetchedAt = useFetchTime(clock.query);
  const { error } = clock.query;

  if (pendingRecord) {
    const { action, time } = describeRecord(pendingRecord);
    const kept = t(`clock.kept.${action}`, { time: formatTime(time, timeZone) });
    return (
      <Notice
        tone="warning"
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
        title={t('common.statuses.pendingSync')}
        message={isOnline ? kept : t('clock.noNetwork', { kept })}
      />
    );
  }
  if (refusedCount > 0) {
    return (
      <Notice
        tone="warning"
        message={t('clock.refusedNotice', { count: refusedCount })}
        actionLabel={t('clock.sync.view')}
        onAction={() => navigation.navigate('SyncStatus')}
      />
    );
  }
  if (!fetchedAt || (isOnline && !error)) return null;
  const age = formatAge(fetchedAt, clock.now);
  return (
    <Notice
      icon="cloud-off-outline"
      message={t(isOnline ? 'common.stale' : 'common.offline', { age })}
    />
  );
}
