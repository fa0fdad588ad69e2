import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { ScrollContent } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { StatusChip } from '../../../components/StatusChip';
import { spacing } from '../../../constants/theme';
import { useProject } from '../../../hooks/useProject';
import { useRoster } from '../../../hooks/useRoster';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { searchRoster } from '../../../utils/rosterSearch';
import { getCompanyName } from '../presenceText';

const MAX_MATCH_COUNT = 20;

/** Checks in somebody who is not on the list. While closed it loads the roster, for use offline. */
export function WalkInSheet({ isOpen, presentCrew, onCheckIn, onClose }) {
  const project = useProject();
  const rosterQuery = useRoster();
  const [search, setSearch] = useState('');
  if (!isOpen) return null;

  function closeSheet() {
    setSearch('');
    onClose();
  }

  function checkInPerson(person) {
    closeSheet();
    onCheckIn(person);
  }

  function renderMatches(roster) {
    const matches = searchRoster(roster, search, MAX_MATCH_COUNT).map((person) => ({
      person,
      companyName: getCompanyName(person.company_id, project),
      isPresent: presentCrew.some((member) => member.user_id === person.user_id),
    }));
    return <Matches matches={matches} hasSearch={search.trim() !== ''} onCheckIn={checkInPerson} />;
  }

  return (
    <Sheet title={t('onSite.bar.addWalkIn')} onClose={closeSheet} isTall hasOwnScroll>
      <View style={styles.search}>
        <SearchField
          label={t('onSite.bar.walkInSearch')}
          value={search}
          onChange={setSearch}
          autoFocus
        />
      </View>
      <QueryState query={rosterQuery}>{renderMatches}</QueryState>
    </Sheet>
  );
}

function Matches({ matches, hasSearch, onCheckIn }) {
  if (matches.length === 0) {
    const stateName = hasSearch ? 'walkInNoMatch' : 'walkInHint';
    return (
      <EmptyState
        icon="account-search-outline"
        tone={hasSearch ? 'neutral' : 'primary'}
        title={t(`onSite.bar.${stateName}.title`)}
        message={t(`onSite.bar.${stateName}.message`)}
      />
    );
  }
  return (
    <ScrollContent gap="none">
      {matches.map(({ person, companyName, isPresent }) => (
        <ListRow
          key={person.user_id}
          leading={<Avatar name={person.display_name} />}
          title={person.display_name}
          subtitle={joinDetails(companyName, person.badge_code)}
          style={styles.row}
          trailing={
            isPresent ? (
              <StatusChip status="checkedIn" label={t('onSite.bar.alreadyHere')} />
            ) : (
              <Button
                label={t('onSite.bar.checkIn')}
                aria-label={t('onSite.bar.checkInPerson', { name: person.display_name })}
                onPress={() => onCheckIn(person)}
              />
            )
          }
        />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  row: { paddingHorizontal: 0 },
});
