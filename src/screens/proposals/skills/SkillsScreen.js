import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CardSegment } from '../../../components/Card';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { spacing } from '../../../constants/theme';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { joinDetails } from '../../../utils/joinDetails';
import { PeopleFilters, usePeopleFilters } from '../../planning/PeopleFilters';
import { getCompanyName } from '../../planning/shiftText';
import { SkillsSheet } from './SkillsSheet';

export function SkillsScreen() {
  const projectValue = useProject();
  const filters = usePeopleFilters();
  const [editedPerson, setEditedPerson] = useState(null);
  const query = usePagedQuery(
    '/skills',
    { query: { project_id: projectValue.projectId, ...filters.query } },
    { topics: ['schedule', 'project'], keepsPreviousData: true },
  );

  function renderPerson({ item: person, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === query.items.length - 1}>
        <ListRow
          leading={<Avatar name={person.display_name} />}
          title={person.display_name}
          subtitle={joinDetails(
            getCompanyName(person.company_id, projectValue),
            formatSkills(person, projectValue),
          )}
          onPress={() => setEditedPerson(person)}
        />
      </CardSegment>
    );
  }

  const emptyState =
    filters.labels.length > 0 ? (
      <NoMatchState filterLabels={filters.labels} onClear={filters.clear} />
    ) : (
      <EmptyState
        icon="account-star-outline"
        title={t('proposals.skills.emptyTitle')}
        message={t('proposals.skills.emptyMessage')}
      />
    );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('proposals.skills.title')}
          subtitle={t('proposals.skills.summary')}
        />
      }
    >
      <View style={styles.filters}>
        <PeopleFilters filters={filters} />
      </View>
      <QueryState query={query}>
        {() => (
          <PagedList
            query={query}
            keyExtractor={(person) => person.user_id}
            renderItem={renderPerson}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
      {editedPerson && <SkillsSheet person={editedPerson} onClose={() => setEditedPerson(null)} />}
    </Screen>
  );
}

function formatSkills({ job_role_ids: jobRoleIds }, { jobRoleById }) {
  if (jobRoleIds.length === 0) return t('proposals.skills.everyRole');
  return jobRoleIds
    .map((id) => jobRoleById.get(id)?.name)
    .sort()
    .join(', ');
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
