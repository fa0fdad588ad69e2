import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { ScrollContent } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SheetNoMatch, SheetSearchField } from '../../components/SheetSearch';
import { radii, spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';

/** Picks a person, or null for everyone. The server searches, because a project has thousands. */
export function PersonFilterSheet({ value, onChange, onClose }) {
  const { projectId, companyById } = useProject();
  const [search, setSearch] = useState('');
  const people = useQuery(
    '/audit/people',
    { query: { project_id: projectId, search: useDebouncedValue(search.trim()) } },
    { keepsPreviousData: true },
  );

  function getOptionProps(person) {
    const isSelected = person?.id === value?.id;
    const onPress = () => {
      onClose();
      onChange(person);
    };
    return {
      role: 'radio',
      'aria-checked': isSelected,
      isSelected,
      onPress,
      trailing: isSelected ? <Icon name="check" color="onPrimaryContainer" /> : null,
      style: styles.option,
    };
  }

  return (
    <Sheet
      title={t('audit.person')}
      subtitle={t('audit.personHint')}
      onClose={onClose}
      isTall
      hasOwnScroll
    >
      <SheetSearchField value={search} onChange={setSearch} />
      <QueryState query={people}>
        {({ items }) => (
          <ScrollContent gap="none" style={styles.list}>
            {!search && <ListRow title={t('common.all')} {...getOptionProps(null)} />}
            {items.map((person) => (
              <ListRow
                key={person.id}
                leading={<Avatar name={person.display_name} />}
                title={person.display_name}
                subtitle={joinDetails(
                  t(`common.appRoles.${person.app_role}`),
                  companyById.get(person.company_id)?.name,
                )}
                {...getOptionProps(person)}
              />
            ))}
            {items.length === 0 && <SheetNoMatch />}
          </ScrollContent>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm },
  option: { borderRadius: radii.input, paddingHorizontal: spacing.sm },
});
