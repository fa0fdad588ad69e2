import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { t } from '../../i18n';

/** An invisible field that takes a keyboard-type scanner's input without the on-screen keyboard. */
export function ScannerInput({ resultKey, onScan, onKeystroke }) {
  const inputRef = useRef(null);

  // A pressed button takes the focus in a browser, and the scanner's Enter would press it again.
  // A passive effect runs after the paint, and would miss the first characters of a quick scan.
  useLayoutEffect(() => {
    inputRef.current.focus();
  }, [resultKey]);

  function submitCode({ nativeEvent: { text } }) {
    inputRef.current.clear();
    if (text.trim()) onScan(text);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('kiosk.nextBadge')}
      autoFocus
      inputMode="none"
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={onKeystroke}
      onSubmitEditing={submitCode}
      style={styles.scannerInput}
    />
  );
}

const styles = StyleSheet.create({
  scannerInput: { position: 'absolute', width: 1, height: 1, opacity: 0.01 },
});
