import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { t } from '../i18n';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

/** A horizontally scrolling row of FilterChips. */
export function FilterBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Picks one of `options` (see OptionSheet). Unless `isRequired`, "All" sets the value to null. */
export function FilterChip({ label, value, options, onChange, isRequired }) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selected?.shortLabel ?? selected?.label ?? label}
        aria-label={t('common.labelledValue', { label, value: selected?.label ?? t('common.all') })}
        isSelected={Boolean(selected)}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          value={value ?? null}
          options={isRequired ? options : [{ value: null, label: t('common.all') }, ...options]}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: spacing.screen, paddingTop: 2, paddingBottom: spacing.sm },
});
