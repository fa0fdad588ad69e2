import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FilterBar, FilterChip } from '../../components/FilterBar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import {
  getSignInAppearance,
  listCompanyOptions,
  roleOptions,
  SIGN_IN_STATES,
} from './accountOptions';
import { useRealProject } from './useRealProject';
import { UserList } from './UserList';

const SCOPE_OPTIONS = ['project', 'organization'].map((value) => ({
  value,
  label: t(`users.scopes.${value}`),
}));
const STATUS_OPTIONS = [
  ...SIGN_IN_STATES.map((value) => ({ value, label: getSignInAppearance(value).label })),
  { value: 'deactivated', label: t('users.deactivated') },
];

function createQueryParams({ company, role, status }, search, projectId) {
  return {
    project_id: projectId,
    search: search || undefined,
    company: projectId && company,
    app_role: role,
    active: status && status !== 'deactivated',
    sign_in_state: status === 'deactivated' ? undefined : status,
  };
}

/** Route params `company` and `status` preset those filters. */
export function UsersScreen({ navigation, route }) {
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const realProject = useRealProject();
  const [scope, setScope] = useState('project');
  const [filters, setFilters] = useState(route.params ?? {});
  const [search, setSearch] = useState('');
  const sentSearch = useDebouncedValue(search.trim());
  const listedProject = scope === 'project' ? realProject : null;
  const query = usePagedQuery(
    '/users',
    { query: createQueryParams(filters, sentSearch, listedProject?.projectId) },
    { topics: ['project'], keepsPreviousData: true },
  );

  const chips = [
    listedProject?.companies.length > 0 && {
      name: 'company',
      options: listCompanyOptions(listedProject.companies),
    },
    { name: 'role', options: roleOptions },
    { name: 'status', options: STATUS_OPTIONS },
  ].filter(Boolean);
  const filterLabels = [
    sentSearch && `“${sentSearch}”`,
    ...chips.map(
      ({ name, options }) => options.find(({ value }) => value === filters[name])?.label,
    ),
  ].filter(Boolean);

  function clearFilters() {
    setFilters({});
    setSearch('');
  }

  const addProps = {
    icon: 'plus',
    label: t('users.add'),
    onPress: () => navigation.navigate('UserEditor'),
  };
  const searchProps = { label: t('users.search'), value: search, onChange: setSearch };
  const filterChips = (
    <>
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
    </>
  );

  return (
    <Screen
      isFullWidth={isWide}
      header={
        <ScreenHeader title={t('users.title')} subtitle={listedProject?.project.name}>
          {isWide && realProject && <BulkActions mode="text" size="compact" hasIcons />}
          {isLargeText ? (
            <IconButton {...addProps} isTonal />
          ) : (
            <Button {...addProps} size="compact" />
          )}
        </ScreenHeader>
      }
      footer={!isWide && realProject && <BulkActions mode="tonal" grow />}
    >
      {isWide ? (
        <Row style={styles.controls}>
          <SearchField {...searchProps} style={styles.wideSearch} />
          {filterChips}
        </Row>
      ) : (
        <>
          <Row style={styles.controls}>
            <SearchField {...searchProps} grow />
          </Row>
          <FilterBar>{filterChips}</FilterBar>
        </>
      )}
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <UserList query={query} companyById={listedProject?.companyById} />
          ) : (
            <NoPeople query={query} filterLabels={filterLabels} onClear={clearFilters} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function NoPeople({ query, filterLabels, onClear }) {
  const navigation = useNavigation();
  const realProject = useRealProject();
  if (query.isPreviousData) return <Skeleton />;
  return (
    <ScrollContent onRefresh={query.refetch}>
      {filterLabels.length > 0 ? (
        <NoMatchState filterLabels={filterLabels} onClear={onClear} />
      ) : (
        <EmptyState
          icon="account-multiple-plus-outline"
          title={t('users.emptyTitle')}
          message={t('users.emptyMessage')}
        >
          {realProject && (
            <Button
              label={t('users.import.title')}
              onPress={() => navigation.navigate('UserImport')}
            />
          )}
        </EmptyState>
      )}
    </ScrollContent>
  );
}

function BulkActions({ hasIcons, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <>
      <Button
        {...buttonProps}
        icon={hasIcons && 'tray-arrow-up'}
        label={t('users.import.open')}
        onPress={() => navigation.navigate('UserImport')}
      />
      <Button
        {...buttonProps}
        icon={hasIcons && 'email-fast-outline'}
        label={t('users.onboarding.title')}
        onPress={() => navigation.navigate('Onboarding')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wideSearch: { width: 320 },
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
