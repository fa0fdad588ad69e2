import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fontFamilies, maxFontScales } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { t } from '../i18n';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** A whole number that can be stepped within its bounds, or typed; the form validates typed values. */
export function Stepper({ label, value, minimum = 0, maximum, onChange }) {
  const colors = useColors();
  const [isBlank, setIsBlank] = useState(false);

  function changeText(text) {
    const digits = text.replace(/\D/g, '');
    setIsBlank(digits === '');
    onChange(Number(digits));
  }

  return (
    <Row gap="none">
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isTonal
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={4}
        maxFontSizeMultiplier={maxFontScales.figure}
        selectTextOnFocus
        value={isBlank && value === 0 ? '' : String(value)}
        onChangeText={changeText}
        onBlur={() => setIsBlank(false)}
        style={[styles.input, { color: colors.onSurface }]}
      />
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isTonal
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 48,
    height: 44,
    padding: 0,
    textAlign: 'center',
    fontSize: 18,
    fontFamily: fontFamilies.semibold,
  },
});
