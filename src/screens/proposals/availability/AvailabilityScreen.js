import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { formatZoneName } from '../../../utils/projectTime';
import { formatTimeOff } from '../../../utils/timeOff';
import { WarningLine } from '../../planning/WarningLine';

export function AvailabilityScreen({ navigation }) {
  const { project, projectId } = useProject();
  const query = useQuery(
    '/me/unavailable-periods',
    { query: { project_id: projectId } },
    { topics: ['schedule'] },
  );
  return (
    <Screen
      header={<ScreenHeader title={t('proposals.availability.title')} subtitle={project.name} />}
      footer={
        <Button
          icon="plus"
          label={t('proposals.availability.add')}
          onPress={() => navigation.navigate('TimeOffEditor')}
          grow
        />
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            {items.length > 0 ? (
              <PeriodList periods={items} />
            ) : (
              <EmptyState
                icon="calendar-check-outline"
                title={t('proposals.availability.emptyTitle')}
                message={t('proposals.availability.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function PeriodList({ periods }) {
  const { timeZone } = useProject();
  return (
    <>
      <SectionHeader
        title={t('proposals.availability.heading')}
        detail={formatZoneName(timeZone)}
      />
      <Card divided>
        {periods.map((period) => (
          <PeriodRow key={period.id} period={period} />
        ))}
      </Card>
      <Text variant="small" color="onSurfaceVariant">
        {t('proposals.availability.explanation')}
      </Text>
    </>
  );
}

function PeriodRow({ period }) {
  const { timeZone } = useProject();
  const { showSnackbar } = useFeedback();
  const { id, assigned_shift_count: shiftCount, ...body } = period;
  const title = formatTimeOff(period, timeZone);
  const restoration = useMutation((api) => api.post('/me/unavailable-periods', { body }));
  const removal = useMutation(
    (api) => api.delete('/me/unavailable-periods/{id}', { path: { id } }),
    {
      onSuccess: () =>
        showSnackbar(t('proposals.availability.removed'), {
          actionLabel: t('common.undo'),
          onAction: restoration.mutate,
        }),
    },
  );
  return (
    <View>
      <ListRow
        icon="calendar-remove-outline"
        title={title}
        style={styles.row}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('proposals.availability.remove', { period: title })}
            color="onSurfaceVariant"
            isDisabled={removal.isPending}
            onPress={removal.mutate}
          />
        }
      />
      {shiftCount > 0 && (
        <View style={styles.warning}>
          <WarningLine message={t('proposals.availability.stillAssigned', { count: shiftCount })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  warning: { paddingHorizontal: spacing.row, paddingBottom: spacing.md },
});
