import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../api/ApiError';
import { spacing } from '../constants/theme';
import { useFetchTime } from '../hooks/useFetchTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNow } from '../hooks/useNow';
import { t } from '../i18n';
import { formatAge } from '../utils/duration';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/**
 * Shows the loading, failed and offline states of a useQuery or usePagedQuery result, and
 * `children(data)` once there is data.
 */
export function QueryState({ query, children }) {
  if (query.data === undefined) return query.error ? <FailedRead query={query} /> : <Skeleton />;
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}

function FailedRead({ query: { error, refetch } }) {
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRead() {
    setIsRetrying(true);
    await refetch();
    setIsRetrying(false);
  }

  return (
    <EmptyState
      icon={error.isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={error.isUnreachable ? 'warning' : 'error'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button icon="refresh" label={t('common.retry')} isLoading={isRetrying} onPress={retryRead} />
    </EmptyState>
  );
}

/** Gives the age of cached data while the device is offline or the last refetch failed. */
export function StaleDataNotice({ query }) {
  const { error, refetch } = query;
  const fetchedAt = useFetchTime(query);
  const isOnline = useIsOnline();
  const now = useNow();
  if (!fetchedAt || (isOnline && !error)) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      message={t(isOnline ? 'common.stale' : 'common.offline', { age: formatAge(fetchedAt, now) })}
      actionLabel={isOnline ? t('common.retry') : undefined}
      onAction={refetch}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
