import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { FilterChip } from '../../../components/FilterBar';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { SearchField } from '../../../components/SearchField';
import { spacing } from '../../../constants/theme';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { createRecordOptions } from '../options';
import { PersonRow } from './PersonRow';
import { StaffingSummary } from './StaffingSummary';
import { formatAvailability } from './workloadText';

const NO_FILTERS = { search: '', company: null };

export function CandidateList({ staffing, selection }) {
  const { timeZone, companyById } = useProject();
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = useDebouncedValue(filters.search.trim());
  const query = usePagedQuery(
    '/shifts/{id}/candidates',
    {
      path: { id: staffing.shift.id },
      query: { search: search || undefined, company: filters.company ?? undefined },
    },
    { topics: ['schedule', 'project'], keepsPreviousData: true },
  );
  const filterLabels = [
    companyById.get(filters.company)?.name,
    search && t('planning.board.searchFilter', { search }),
  ].filter(Boolean);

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
    if (filterLabels.length === 0) return <NoCandidates />;
    return <NoMatchState filterLabels={filterLabels} onClear={() => setFilters(NO_FILTERS)} />;
  }

  return (
    <PagedList
      query={query}
      keyExtractor={(person) => person.user_id}
      renderItem={renderCandidate}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <StaffingSummary {...{ staffing, selection }} isCompact={filters.search !== ''} />
          <Column style={styles.controls}>
            {selection.replaced && (
              <ReplacementNotice shift={staffing.shift} replaced={selection.replaced} />
            )}
            <CandidateFilters filters={filters} onChange={setFilters} />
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

function CandidateFilters({ filters, onChange }) {
  const companyOptions = createRecordOptions(useProject().companyById);
  return (
    <Row>
      <SearchField
        label={t('planning.staffing.search')}
        value={filters.search}
        onChange={(search) => onChange({ ...filters, search })}
        grow
      />
      {companyOptions.length > 1 && (
        <View style={styles.companyFilter}>
          <FilterChip
            label={t('planning.company')}
            value={filters.company}
            options={companyOptions}
            onChange={(company) => onChange({ ...filters, company })}
          />
        </View>
      )}
    </Row>
  );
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
  companyFilter: { maxWidth: '45%' },
});
