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
export function SelectField({
  label,
  value,
  options,
  onChange,
  emptyLabel,
  icon = 'menu-down',
  error,
  hint,
  isDisabled,
  grow,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const valueLabel = selected?.label ?? emptyLabel ?? '';

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isOpen} grow={grow}>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: valueLabel })}
        disabled={isDisabled}
        onPress={openSheet}
        style={styles.control}
      >
        {selected?.color && <Swatch color={selected.color} />}
        <Text
          variant="input"
          color={selected && !isDisabled ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueLabel}
        </Text>
        <Icon name={isDisabled ? 'lock-outline' : icon} size={22} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          value={value ?? null}
          options={emptyLabel ? [{ value: null, label: emptyLabel }, ...options] : options}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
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
