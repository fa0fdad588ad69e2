import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Row } from './Layout';
import { Text } from './Text';

/** The title above a card, with an optional `detail` text or other `children` at the end. */
export function SectionHeader({ title, detail, style, children }) {
  return (
    <Row wrap={useIsLargeText()} justify="space-between" style={[styles.header, style]}>
      <Text role="heading" aria-level={2} variant="denseTitle">
        {title}
      </Text>
      {detail ? (
        <Text variant="small" color="onSurfaceVariant" tabular style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, paddingTop: spacing.xs, rowGap: 0 },
  detail: { flexShrink: 0, maxWidth: '100%' },
});
