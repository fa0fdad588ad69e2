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
  const selected = options.find((option) => option.value === value);
  return (
    <SheetChip
      label={label}
      valueLabel={selected?.label}
      shortValueLabel={selected?.shortLabel}
      renderSheet={(onClose) => (
        <OptionSheet
          title={label}
          value={value ?? null}
          options={isRequired ? options : [{ value: null, label: t('common.all') }, ...options]}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

/** A filter that opens the sheet of `renderSheet(onClose)`. It is active with a `valueLabel`. */
export function SheetChip({ label, valueLabel, shortValueLabel, renderSheet }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={shortValueLabel ?? valueLabel ?? label}
        aria-label={t('common.labelledValue', { label, value: valueLabel ?? t('common.all') })}
        isSelected={Boolean(valueLabel)}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: spacing.screen, paddingTop: 2, paddingBottom: spacing.sm },
});
