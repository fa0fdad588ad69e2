import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { t } from '../i18n';
import { normalizeSearch } from '../utils/search';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Swatch } from './Swatch';
import { Text } from './Text';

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
      {hasSearch && (
        <View style={styles.search}>
          <SearchField value={search} onChange={setSearch} />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={renderOption}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH + 1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" align="center" style={styles.noMatch}>
            {t('common.noMatch')}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  option: { minHeight: 48, borderRadius: radii.input, paddingHorizontal: spacing.sm },
  noMatch: { padding: spacing.xl },
});
