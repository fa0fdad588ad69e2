import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FilterBar, FilterChip } from '../../components/FilterBar';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { getSignInLook, listCompanyOptions, roleOptions, SIGN_IN_STATES } from './accountOptions';
import { useRealProject } from './useRealProject';
import { UserRow } from './UserRow';

const SCOPE_OPTIONS = ['project', 'organization'].map((value) => ({
  value,
  label: t(`users.scopes.${value}`),
}));
const STATUS_OPTIONS = [
  ...SIGN_IN_STATES.map((value) => ({ value, label: getSignInLook(value).label })),
  { value: 'deactivated', label: t('users.deactivated') },
];

function createQueryParams({ company, role, status }, search, projectId) {
  return {
    project_id: projectId,
    search: search.trim() || undefined,
    company: projectId && company,
    app_role: role,
    active: status && status !== 'deactivated',
    sign_in_state: status === 'deactivated' ? undefined : status,
  };
}

/** Route params `company` and `status` preset those filters. */
export function UsersScreen({ navigation, route }) {
  const realProject = useRealProject();
  const [scope, setScope] = useState('project');
  const [filters, setFilters] = useState(route.params ?? {});
  const [search, setSearch] = useState('');
  const listedProject = scope === 'project' ? realProject : null;
  const query = usePagedQuery(
    '/users',
    { query: createQueryParams(filters, useDebouncedValue(search), listedProject?.projectId) },
    { topics: ['project'], keepsPreviousData: true },
  );

  const chips = [
    listedProject && { name: 'company', options: listCompanyOptions(listedProject.companies) },
    { name: 'role', options: roleOptions },
    { name: 'status', options: STATUS_OPTIONS },
  ].filter(Boolean);
  const filterLabels = [
    search.trim() && `"${search.trim()}"`,
    ...chips.map(
      ({ name, options }) => options.find(({ value }) => value === filters[name])?.label,
    ),
  ].filter(Boolean);

  function clearFilters() {
    setFilters({});
    setSearch('');
  }

  const renderUser = ({ item: user, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === query.items.length - 1}>
      <UserRow
        user={user}
        companyName={listedProject?.companyById.get(user.company_id)?.name}
        onPress={() => navigation.navigate('User', { userId: user.id })}
      />
    </CardSegment>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('users.title')} subtitle={listedProject?.project.name}>
          <Button
            size="compact"
            icon="plus"
            label={t('users.add')}
            onPress={() => navigation.navigate('UserEditor')}
          />
        </ScreenHeader>
      }
      footer={realProject && <BulkActions navigation={navigation} />}
    >
      <Row style={styles.search}>
        <SearchField label={t('users.search')} value={search} onChange={setSearch} grow />
      </Row>
      <FilterBar>
        {realProject && (
          <FilterChip
            label={t('users.filters.scope')}
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
            isRequired
          />
        )}
        {chips.map(({ name, options }) => (
          <FilterChip
            key={name}
            label={t(`users.filters.${name}`)}
            options={options}
            value={filters[name]}
            onChange={(value) => setFilters({ ...filters, [name]: value ?? undefined })}
          />
        ))}
      </FilterBar>
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <PagedList query={query} renderItem={renderUser} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              {filterLabels.length > 0 ? (
                <NoMatchState filterLabels={filterLabels} onClear={clearFilters} />
              ) : (
                <EmptyState
                  icon="account-multiple-plus-outline"
                  title={t('users.emptyTitle')}
                  message={t('users.emptyMessage')}
                />
              )}
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}

function BulkActions({ navigation }) {
  return (
    <>
      <Button
        mode="tonal"
        icon="tray-arrow-up"
        label={t('users.import.open')}
        onPress={() => navigation.navigate('UserImport')}
        grow
      />
      <Button
        mode="tonal"
        icon="email-fast-outline"
        label={t('users.onboarding.title')}
        onPress={() => navigation.navigate('Onboarding')}
        grow
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
