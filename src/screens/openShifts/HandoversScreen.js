import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { joinDetails } from '../../utils/joinDetails';
import { ReasonLine } from './ReasonLine';
import { ShiftSummary } from './ShiftSummary';
import { useHandovers } from './useHandovers';

export function HandoversScreen({ navigation }) {
  const query = useHandovers();

  function renderList() {
    if (query.items.length === 0) {
      return (
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon="swap-horizontal"
            title={t('openShifts.handovers.emptyTitle')}
            message={t('openShifts.handovers.emptyMessage')}
          >
            <Button mode="tonal" label={t('openShifts.goBack')} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      );
    }
    return (
      <PagedList
        query={query}
        renderItem={({ item }) => <HandoverCard key={item.id} handover={item} />}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('openShifts.handovers.title')} />}>
      <QueryState query={query}>{renderList}</QueryState>
    </Screen>
  );
}

function HandoverCard({ handover }) {
  const { companyById } = useProject();
  const { obstacles } = handover;
  const takerCaption = joinDetails(
    t('openShifts.handovers.taker'),
    companyById.get(handover.company_id)?.name,
  );
  return (
    <Card divided style={styles.card}>
      <ShiftSummary shift={handover.shift} />
      <Column gap="md" style={styles.body}>
        <PersonLine name={handover.giver_name} caption={t('openShifts.handovers.giver')} />
        <PersonLine name={handover.taker_name} caption={takerCaption} tone="primary" />
        {obstacles.length === 0 && (
          <ReasonLine tone="success" text={t('openShifts.handovers.fits')} />
        )}
        {obstacles.map((obstacle) => (
          <ReasonLine
            key={obstacle}
            tone="warning"
            text={t(`openShifts.handovers.obstacles.${obstacle}`)}
          />
        ))}
        <DecisionButtons handover={handover} />
      </Column>
    </Card>
  );
}

function PersonLine({ name, caption, tone }) {
  return (
    <Row gap="md">
      <Avatar name={name} tone={tone} />
      <Column gap="none" grow>
        <Text variant="denseTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

function DecisionButtons({ handover }) {
  const { askConfirmation, showSnackbar } = useFeedback();
  const path = { id: handover.id };
  const approval = useMutation((api) => api.post('/handovers/{id}/approve', { path }), {
    onSuccess: () =>
      showSnackbar(t('openShifts.handovers.approved', { name: handover.taker_name })),
  });
  const refusal = useMutation((api) => api.post('/handovers/{id}/decline', { path }), {
    onSuccess: () => showSnackbar(t('openShifts.handovers.declined')),
  });

  async function confirmRefusal() {
    const isConfirmed = await askConfirmation({
      title: t('openShifts.handovers.declineQuestion'),
      message: t('openShifts.handovers.declineMessage', { name: handover.giver_name }),
      confirmLabel: t('openShifts.handovers.confirmDecline'),
      isDestructive: true,
    });
    if (isConfirmed) await refusal.mutate();
  }

  return (
    <Row>
      <Button
        mode="outlined"
        size="compact"
        label={t('openShifts.handovers.decline')}
        isLoading={refusal.isPending}
        onPress={confirmRefusal}
        isDestructive
        grow
      />
      <Button
        size="compact"
        icon="check"
        label={t('openShifts.handovers.approve')}
        isDisabled={handover.obstacles.length > 0}
        isLoading={approval.isPending}
        onPress={approval.mutate}
        grow
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  body: { padding: spacing.row },
});
