import { useEffect, useState } from 'react';
import { ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ProgressCard } from './ProgressCard';

const POLL_INTERVAL_MS = 500;

export function ImportProgress({ totalCount }) {
  const { api } = useRuntime();
  const [savedCount, setSavedCount] = useState(0);

  useEffect(() => {
    let isRequesting = false;
    const timer = setInterval(async () => {
      if (isRequesting) return;
      isRequesting = true;
      // The import's own request reports failures. The count returns to zero when it has finished.
      const progress = await api.get('/users/import/progress').catch(() => null);
      setSavedCount((count) => Math.max(count, progress?.saved_count ?? 0));
      isRequesting = false;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api]);

  return (
    <ScrollContent>
      <ProgressCard count={savedCount} totalCount={totalCount} label={t('users.import.progress')}>
        <Text color="onSurfaceVariant">{t('users.import.progressMessage')}</Text>
      </ProgressCard>
    </ScrollContent>
  );
}
