import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getErrorMessage } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { sizes, spacing } from '../../constants/theme';
import { useAnsweredRecords } from '../../hooks/useAnsweredRecords';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { isRefusedRecord } from '../../utils/clockRecords';
import { formatAge } from '../../utils/duration';
import { RecordRow } from './RecordRow';

function createSection(name, records) {
  if (records.length === 0) return [];
  const rows = records.map((record, index) => ({
    key: record.key,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
  return [{ key: name, sectionName: name, count: records.length }, ...rows];
}

/** The user's unsent and refused records, with their times. */
export function SyncStatusScreen() {
  const { clockSync, photoUpload, outbox } = useRuntime();
  const { askConfirmation } = useFeedback();
  const { isSyncing, lastSyncAt } = useStore(clockSync.store);
  const now = useNow();
  const pendingRecords = usePendingRecords();
  const refusedRecords = useAnsweredRecords().filter(isRefusedRecord).reverse();
  const rows = [
    ...createSection('pending', pendingRecords),
    ...createSection('refused', refusedRecords),
  ];

  function syncNow() {
    photoUpload.uploadPhotos();
    return clockSync.syncNow();
  }

  async function clearRefusedRecords() {
    const isConfirmed = await askConfirmation({
      title: t('clock.sync.clearTitle'),
      message: t('clock.sync.clearMessage'),
      confirmLabel: t('clock.sync.clearConfirm'),
    });
    if (isConfirmed) await outbox.dismissAnsweredRecords(refusedRecords);
  }

  function renderRow({ item }) {
    if (item.record) {
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <RecordRow record={item.record} />
        </CardSegment>
      );
    }
    return (
      <SectionHeader
        title={t(`clock.sync.${item.sectionName}`, { count: item.count })}
        style={styles.section}
      >
        {item.sectionName === 'refused' && (
          <Button
            mode="text"
            size="compact"
            label={t('common.clear')}
            onPress={clearRefusedRecords}
          />
        )}
      </SectionHeader>
    );
  }

  const subtitle = lastSyncAt && t('clock.sync.lastSync', { age: formatAge(lastSyncAt, now) });
  return (
    <Screen
      header={<ScreenHeader title={t('clock.sync.title')} subtitle={subtitle} />}
      footer={
        <Button
          icon="sync"
          label={t('clock.sync.syncNow')}
          isLoading={isSyncing}
          onPress={syncNow}
          grow
        />
      }
    >
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.record ? 'record' : 'section')}
        renderItem={renderRow}
        refreshControl={useRefreshControl(syncNow)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<SyncNotices />}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('clock.sync.emptyTitle')}
            message={t('clock.sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function SyncNotices() {
  const { clockSync, outbox } = useRuntime();
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const error = useStore(clockSync.store, (state) => state.error);
  const { records, photos } = useStore(outbox.store);
  const photoCount = photos.filter((photo) => photo.ownerId === userId).length;
  const otherUsersCount = records.filter((record) => record.ownerId !== userId).length;

  return (
    <Column>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('clock.sync.offlineTitle')}
          message={t('clock.sync.offlineMessage')}
        />
      )}
      {isOnline && error && (
        <Notice
          tone="error"
          title={t('clock.sync.lastAttemptFailed')}
          message={getErrorMessage(error)}
        />
      )}
      {photoCount > 0 && (
        <Notice icon="camera-outline" message={t('clock.sync.photos', { count: photoCount })} />
      )}
      {otherUsersCount > 0 && (
        <Notice
          icon="account-switch-outline"
          message={t('clock.sync.otherUsers', { count: otherUsersCount })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  section: { minHeight: sizes.touchTarget, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
