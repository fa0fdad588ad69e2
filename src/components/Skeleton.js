import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { t } from '../i18n';
import { Card } from './Card';
import { Column } from './Layout';

const ROW_WIDTHS = ['55%', '40%', '62%', '48%', '35%'];

/** The outline of a list while it loads. */
export function Skeleton() {
  const barStyle = [styles.bar, { backgroundColor: useColors().surfaceVariant }];
  return (
    <Card
      divided
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.card}
    >
      {ROW_WIDTHS.map((width) => (
        <Column key={width} style={styles.row}>
          <View style={[barStyle, { width }]} />
          <View style={[barStyle, styles.secondaryBar]} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screen, marginTop: spacing.xs },
  row: { padding: spacing.row },
  bar: { height: 14, borderRadius: radii.cell },
  secondaryBar: { width: '28%', height: 10 },
});
