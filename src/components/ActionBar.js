import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Column, Row } from './Layout';
import { Notice } from './Notice';

/** The buttons at the bottom of a screen or sheet, below the message of a refused write. */
export function ActionBar({ errorMessage, bottomInset = 0, contentStyle, children }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.bar, surface, { paddingBottom: bottomInset }]}>
      <Column style={[styles.content, contentStyle]}>
        {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        <Row wrap={isLargeText}>{children}</Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
