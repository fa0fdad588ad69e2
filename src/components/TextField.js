import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fontFamilies, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { t } from '../i18n';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A labelled text input. Other props go to TextInput; `isPassword` adds a reveal button. */
export function TextField({
  label,
  value,
  onChange,
  onBlur,
  error,
  hint,
  icon,
  isPassword,
  grow,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = isPassword && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
  };

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} grow={grow}>
      {icon && <Icon name={icon} size={22} style={styles.icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        {...passwordProps}
        {...inputProps}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface },
        ]}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hideText' : 'common.showText')}
          color="onSurfaceVariant"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.row, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.row,
    fontSize: 16,
    fontFamily: fontFamilies.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
});
