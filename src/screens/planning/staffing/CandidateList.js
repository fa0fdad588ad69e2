import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { spacing } from '../../../constants/theme';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { PeopleFilters, usePeopleFilters } from '../PeopleFilters';
import { PersonRow } from './PersonRow';
import { StaffingSummary } from './StaffingSummary';
import { formatAvailability } from './workloadText';

export function CandidateList({ staffing, selection }) {
  const { timeZone } = useProject();
  const filters = usePeopleFilters();
  const query = usePagedQuery(
    '/shifts/{id}/candidates',
    { path: { id: staffing.shift.id }, query: filters.query },
    { topics: ['schedule', 'project'], keepsPreviousData: true },
  );

  function renderCandidate({ item: person }) {
    const isSelected = selection.hasPerson(person);
    return (
      <PersonRow
        role="checkbox"
        aria-checked={isSelected}
        person={person}
        workload={person.workload}
        detail={formatAvailability(person.workload, timeZone)}
        isSelected={isSelected}
        onPress={() => selection.togglePerson(person)}
      >
        <CheckMark isChecked={isSelected} />
      </PersonRow>
    );
  }

  function renderEmptyList() {
    if (!query.data) return <QueryState query={query} />;
    if (filters.labels.length === 0) return <NoCandidates />;
    return <NoMatchState filterLabels={filters.labels} onClear={filters.clear} />;
  }

  return (
    <PagedList
      query={query}
      keyExtractor={(person) => person.user_id}
      renderItem={renderCandidate}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <StaffingSummary {...{ staffing, selection }} isCompact={filters.values.search !== ''} />
          <Column style={styles.controls}>
            {selection.replaced && (
              <ReplacementNotice shift={staffing.shift} replaced={selection.replaced} />
            )}
            <PeopleFilters filters={filters} />
          </Column>
        </>
      }
      ListEmptyComponent={renderEmptyList()}
    />
  );
}

function ReplacementNotice({ shift, replaced }) {
  const sentences = [t('planning.staffing.chooseReplacement', { name: replaced.display_name })];
  if (shift.status === 'finalized') sentences.push(t('planning.staffing.unfinalizeWarning'));
  return <Notice tone="primary" icon="account-switch-outline" message={sentences.join(' ')} />;
}

function NoCandidates() {
  const navigation = useNavigation();
  const canManageUsers = usePermission('users.manage');
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('planning.staffing.noCandidatesTitle')}
      message={t('planning.staffing.noCandidatesMessage')}
    >
      {canManageUsers && (
        <Button
          mode="tonal"
          label={t('planning.staffing.addAccounts')}
          onPress={() => navigation.navigate('Users')}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  controls: { paddingHorizontal: spacing.screen, paddingBottom: 10 },
});
