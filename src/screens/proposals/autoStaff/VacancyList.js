import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { t } from '../../../i18n';
import { ProposalList } from './ProposalList';
import { ShiftHeading } from './ShiftHeading';

const ICON_BY_REASON = {
  removed: 'close-circle-outline',
  nobody: 'account-off-outline',
  quota: 'chart-pie',
  missing_skill: 'account-star-outline',
  unavailable: 'calendar-remove-outline',
  overlap: 'briefcase-clock-outline',
  short_rest: 'sleep',
};

/** The shifts that the proposal leaves short, each with its reasons. */
export function VacancyList({ proposal, header }) {
  const query = usePagedQuery('/staffing-proposals/{id}/vacancies', { path: { id: proposal.id } });
  return (
    <ProposalList
      query={query}
      header={header}
      keyExtractor={({ shift }) => shift.id}
      renderItem={({ item }) => <VacancyCard vacancy={item} />}
      emptyMessage={t('proposals.preview.noneEmpty')}
    />
  );
}

/** Returns `[reason, count]` pairs: the obstacles by count, then removals. */
function listReasons(vacancy) {
  const reasons = Object.entries(vacancy.obstacle_counts).sort(([, a], [, b]) => b - a);
  if (vacancy.unfilled_count > 0 && reasons.length === 0) reasons.push(['nobody', 0]);
  if (vacancy.removed_count > 0) reasons.push(['removed', vacancy.removed_count]);
  return reasons;
}

function VacancyCard({ vacancy }) {
  const emptyCount = vacancy.unfilled_count + vacancy.removed_count;
  return (
    <Card padded style={styles.card}>
      <ShiftHeading shift={vacancy.shift}>
        <Badge
          tone="error"
          icon="account-alert"
          label={t('proposals.preview.emptyCount', { count: emptyCount })}
        />
      </ShiftHeading>
      {listReasons(vacancy).map(([reason, count]) => (
        <Row key={reason}>
          <Icon name={ICON_BY_REASON[reason]} size={18} />
          <Text variant="small">{t(`proposals.vacancyReasons.${reason}`, { count })}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm } });
