import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { spacing } from '../../../constants/theme';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { AddShiftButton } from './AddButtons';
import { BoardFilters } from './BoardFilters';
import { BoardMenu } from './BoardMenu';
import { DayShiftList } from './DayShiftList';
import { RoleDayMatrix } from './RoleDayMatrix';
import { useBoard } from './useBoard';

/** The roles × days matrix above the selected day's shifts. */
export function PhoneBoard() {
  const navigation = useNavigation();
  const board = useBoard();
  const { filters, updateFilters } = board;
  const [hasOpenedSearch, setHasOpenedSearch] = useState(false);
  const isSearchVisible = hasOpenedSearch || filters.search !== '';

  function toggleSearch() {
    setHasOpenedSearch(!isSearchVisible);
    updateFilters({ search: '' });
  }

  function changeSearch(search) {
    setHasOpenedSearch(true);
    updateFilters({ search });
  }

  const header = (
    <ScreenHeader title={t('planning.title')}>
      <IconButton
        icon={isSearchVisible ? 'magnify-close' : 'magnify'}
        label={t(isSearchVisible ? 'planning.board.closeSearch' : 'common.search')}
        onPress={toggleSearch}
      />
      <BoardMenu board={board} />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {isSearchVisible && (
        <SearchField
          label={t('planning.board.search')}
          value={filters.search}
          onChange={changeSearch}
          autoFocus={hasOpenedSearch}
          style={styles.search}
        />
      )}
      <BoardFilters board={board} />
      <QueryState query={board.query}>
        {() => (
          <DayShiftList
            board={board}
            matrix={board.roles.length > 0 && <RoleDayMatrix board={board} />}
            action={<AddShiftButton filters={filters} />}
            onOpenShift={(shift) => navigation.navigate('Staffing', { shiftId: shift.id })}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
