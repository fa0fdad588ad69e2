import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';
import { PIN_LENGTH } from '../../services/kioskPin';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** A keypad that awaits `onComplete(pin)` at the last digit, and then starts empty again. */
export function PinPad({ prompt, error, isDisabled, onComplete }) {
  const colors = useColors();
  const [digits, setDigits] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const isLocked = Boolean(isDisabled) || digits.length === PIN_LENGTH;
  const errorText = hasFailed ? t('common.unexpectedError') : error;

  async function appendDigit(digit) {
    const pin = digits + digit;
    setDigits(pin);
    setHasFailed(false);
    if (pin.length < PIN_LENGTH) return;
    await onComplete(pin).catch(() => setHasFailed(true));
    setDigits('');
  }

  const renderDigitKey = (digit) => (
    <Touchable
      key={digit}
      disabled={isLocked}
      onPress={() => appendDigit(digit)}
      style={[
        styles.key,
        { backgroundColor: colors.surfaceVariant },
        isDisabled && styles.disabled,
      ]}
    >
      <Text variant="headline">{digit}</Text>
    </Touchable>
  );

  return (
    <Column style={styles.pad}>
      <Text
        role={errorText ? 'alert' : undefined}
        variant="input"
        color={errorText ? 'error' : 'onSurfaceVariant'}
        align="center"
        tabular={isDisabled}
      >
        {errorText || prompt}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={t('kiosk.pin.progress', { count: digits.length, total: PIN_LENGTH })}
        gap="lg"
        justify="center"
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <Icon
            key={index}
            name={index < digits.length ? 'circle' : 'circle-outline'}
            color="primary"
          />
        ))}
      </Row>
      {DIGIT_ROWS.map((row) => (
        <Row key={row[0]}>{row.map(renderDigitKey)}</Row>
      ))}
      <Row>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('kiosk.pin.deleteDigit')}
          disabled={isLocked}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 340, alignSelf: 'center' },
  dots: { minHeight: 36 },
  key: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  disabled: { opacity: 0.38 },
});
