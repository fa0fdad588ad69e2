import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { normalizeSearch } from '../utils/search';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { SheetNoMatch, SheetSearchField } from './SheetSearch';
import { Swatch } from './Swatch';

const MAX_OPTIONS_WITHOUT_SEARCH = 14;

/**
 * Picks one of `options`, each `{value, label, description, icon, color, trailing}`, and closes.
 * Without a `value` prop it is a menu of actions.
 */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  const [search, setSearch] = useState('');
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const isMenu = value === undefined;
  const normalizedSearch = normalizeSearch(search);
  const matches = options.filter(({ label, description = '' }) =>
    normalizeSearch(`${label} ${description}`).includes(normalizedSearch),
  );

  function renderOption({ item: option }) {
    const isSelected = option.value === value;
    return (
      <ListRow
        role={isMenu ? 'button' : 'radio'}
        aria-checked={isMenu ? undefined : isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.color && <Swatch color={option.color} />}
        trailing={
          isSelected ? <Icon name="check" color="onPrimaryContainer" /> : (option.trailing ?? null)
        }
        isSelected={isSelected}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
        style={styles.option}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={hasSearch} hasOwnScroll>
      {hasSearch && <SheetSearchField value={search} onChange={setSearch} />}
      <FlatList
        data={matches}
        renderItem={renderOption}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH + 1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<SheetNoMatch />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  option: { minHeight: 48, borderRadius: radii.input, paddingHorizontal: spacing.sm },
});
