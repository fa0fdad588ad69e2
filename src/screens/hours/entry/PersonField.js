import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { SheetField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import { SheetNoMatch, SheetSearchField } from '../../../components/SheetSearch';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { getRecordNames } from '../formatting';

/** Picks a member of the project. `value` is a User of the API, or null. */
export function PersonField({ label, value, error, onChange }) {
  function renderSheet(onClose) {
    function choosePerson(person) {
      onClose();
      onChange(person);
    }

    return (
      <Sheet title={label} onClose={onClose} isTall hasOwnScroll>
        <PersonList onChoose={choosePerson} />
      </Sheet>
    );
  }

  return (
    <SheetField
      label={label}
      valueLabel={value?.display_name}
      icon="account-search-outline"
      error={error}
      renderSheet={renderSheet}
    />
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
      <SheetSearchField label={t('hours.searchPeople')} value={search} onChange={setSearch} />
      <QueryState query={query}>
        {() => (
          <PagedList
            query={query}
            data={query.items.filter((person) => person.app_role !== 'kiosk')}
            renderItem={renderPerson}
            ListEmptyComponent={<SheetNoMatch />}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ person: { paddingHorizontal: 0 } });
