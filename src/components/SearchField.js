import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { limits } from '../constants/limits';
import { fontFamilies, maxFontScales, radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { t } from '../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export function SearchField({
  value,
  onChange,
  label = t('common.search'),
  grow,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.surfaceVariant;
  return (
    <Row
      grow={grow}
      style={[styles.field, { backgroundColor: colors.surfaceVariant, borderColor }, style]}
    >
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.nameLength}
        maxFontSizeMultiplier={maxFontScales.control}
        {...inputProps}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color="onSurfaceVariant"
          onPress={() => onChange('')}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 46, paddingLeft: spacing.row, borderWidth: 1, borderRadius: radii.round },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 16,
    fontFamily: fontFamilies.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
