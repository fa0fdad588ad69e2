import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';

/** Shows `count` of `totalCount` as a figure and a bar, above `children`. */
export function ProgressCard({ count, totalCount, label, children }) {
  const colors = useColors();
  const percentage = Math.round((100 * count) / Math.max(1, totalCount));
  return (
    <Card padded>
      <Row align="baseline" wrap>
        <Text variant="figure" tabular>
          {count}
        </Text>
        <Text color="onSurfaceVariant">{t('users.ofTotal', { totalCount, label })}</Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={count}
        style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
      >
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, marginBottom: spacing.xs, borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
