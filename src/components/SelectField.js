import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { t } from '../i18n';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Swatch } from './Swatch';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks one of `options` (see OptionSheet). `emptyLabel` adds an option whose value is null. */
export function SelectField({ value, options, onChange, emptyLabel, ...fieldProps }) {
  const selected = options.find((option) => option.value === value);
  return (
    <SheetField
      {...fieldProps}
      valueLabel={selected?.label}
      placeholder={emptyLabel}
      leading={selected?.color && <Swatch color={selected.color} />}
      renderSheet={(onClose) => (
        <OptionSheet
          title={fieldProps.label}
          value={value ?? null}
          options={emptyLabel ? [{ value: null, label: emptyLabel }, ...options] : options}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

/** A field whose value is picked in the sheet of `renderSheet(onClose)`. */
export function SheetField({
  label,
  valueLabel,
  placeholder = '',
  leading,
  icon = 'menu-down',
  error,
  hint,
  isDisabled,
  grow,
  renderSheet,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const text = valueLabel ?? placeholder;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isOpen} grow={grow}>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: text })}
        disabled={isDisabled}
        onPress={openSheet}
        style={styles.control}
      >
        {leading}
        <Text
          variant="input"
          color={valueLabel && !isDisabled ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name={isDisabled ? 'lock-outline' : icon} size={22} />
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingLeft: spacing.row,
    paddingRight: spacing.md,
  },
  value: { flex: 1, marginVertical: spacing.sm },
});
