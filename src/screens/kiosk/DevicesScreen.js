import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useFetchTime } from '../../hooks/useFetchTime';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useProject } from '../../hooks/useProject';
import { useRepeatedCall } from '../../hooks/useRepeatedCall';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { formatAge, MINUTE_MS } from '../../utils/duration';
import { formatRecentTime } from '../../utils/formatRecentTime';
import { joinDetails } from '../../utils/joinDetails';

// A running device reports every minute.
const SILENT_AFTER_MS = 5 * MINUTE_MS;
const POLL_INTERVAL_MS = 30_000;

export function DevicesScreen() {
  const { projectId } = useProject();
  const query = usePagedQuery('/devices', { query: { project_id: projectId } });
  const { items, refetch } = query;
  const fetchedAt = useFetchTime(query);

  // A heartbeat sends no live message.
  useRepeatedCall(refetch, POLL_INTERVAL_MS);

  return (
    <Screen header={<ScreenHeader title={t('kiosk.devices.title')} />}>
      <QueryState query={query}>
        {() => (
          <PagedList
            query={query}
            keyExtractor={(device) => `${device.user_id}:${device.device_id}`}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
                <DeviceRow device={item} fetchedAt={fetchedAt} />
              </CardSegment>
            )}
            extraData={fetchedAt}
            ListHeaderComponent={
              items.length > 0 ? (
                <Text color="onSurfaceVariant" style={styles.introduction}>
                  {t('kiosk.devices.introduction')}
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="tablet-cellphone"
                title={t('kiosk.devices.emptyTitle')}
                message={t('kiosk.devices.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function DeviceRow({ device, fetchedAt }) {
  const { timeZone } = useProject();
  const now = useNow();
  const isSilent = fetchedAt - Date.parse(device.last_sync_at) > SILENT_AFTER_MS;
  const hasQueue = device.queue_length > 0;
  const lastSync = t('kiosk.devices.lastSync', {
    age: formatAge(device.last_sync_at, now),
    time: formatRecentTime(device.last_sync_at, now, timeZone),
  });
  const identity = joinDetails(
    t(`common.appRoles.${device.app_role}`),
    t('kiosk.devices.identifier', { id: device.device_id.slice(0, 4).toUpperCase() }),
  );

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Icon
        name={device.app_role === 'kiosk' ? 'tablet' : 'cellphone'}
        size={22}
        color="primaryText"
      />
      <Column gap="none" grow>
        <Text variant="denseTitle">{device.display_name}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {identity}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          {lastSync}
        </Text>
        <Row wrap style={styles.badges}>
          {isSilent ? (
            <Badge tone="error" icon="cloud-off-outline" label={t('kiosk.devices.silent')} />
          ) : (
            <Badge tone="success" icon="check-circle" label={t('kiosk.devices.online')} />
          )}
          <Badge
            isPlain
            tone={hasQueue ? 'warning' : 'neutral'}
            icon={hasQueue ? 'cloud-upload-outline' : undefined}
            label={t('kiosk.devices.queueLength', { count: device.queue_length })}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  badges: { marginTop: spacing.sm },
});
