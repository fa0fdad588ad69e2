import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { FieldFrame } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { getRecordNames } from '../formatting';

/** Picks a member of the project. `value` is a User of the API, or null. */
export function PersonField({ label, value, error, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const name = value?.display_name ?? '';

  function choosePerson(person) {
    setIsOpen(false);
    onChange(person);
  }

  return (
    <FieldFrame label={label} error={error} isFocused={isOpen}>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: name })}
        onPress={() => setIsOpen(true)}
        style={styles.control}
      >
        <Text variant="input" numberOfLines={1}>
          {name}
        </Text>
        <Icon name="account-search-outline" size={22} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)} isTall hasOwnScroll>
          <PersonList onChoose={choosePerson} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

function PersonList({ onChoose }) {
  const project = useProject();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(
    '/users',
    { query: { project_id: project.projectId, search: useDebouncedValue(search.trim()) } },
    { keepsPreviousData: true },
  );
  const renderPerson = ({ item: person }) => (
    <ListRow
      title={person.display_name}
      subtitle={joinDetails(getRecordNames(person, project).company, person.badge_code)}
      leading={<Avatar name={person.display_name} />}
      trailing={null}
      onPress={() => onChoose(person)}
      style={styles.person}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('hours.searchPeople')} value={search} onChange={setSearch} />
      </View>
      <QueryState query={query}>
        {() => (
          <PagedList
            query={query}
            data={query.items.filter((person) => person.app_role !== 'kiosk')}
            renderItem={renderPerson}
            ListEmptyComponent={
              <Text color="onSurfaceVariant" align="center" style={styles.noMatch}>
                {t('common.noMatch')}
              </Text>
            }
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingLeft: spacing.row,
    paddingRight: spacing.md,
  },
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  person: { paddingHorizontal: 0 },
  noMatch: { padding: spacing.xl },
});
