import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { t } from '../../../i18n';

export function RoleHeading({ role, total, style }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const counts = { assigned: total.assigned_count, required: total.required };
  return (
    <Row wrap={isLargeText} style={[styles.heading, { backgroundColor: colors.background }, style]}>
      <Row style={styles.name}>
        <Swatch color={role.color} />
        <Text role="heading" aria-level={3} variant="small" weight="semibold" numberOfLines={1}>
          {role.name}
        </Text>
      </Row>
      {total.required > 0 && (
        <Text variant="small" color="onSurfaceVariant" tabular style={styles.total}>
          {t('planning.board.assignedRatio', counts)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.row, paddingVertical: 6, rowGap: 0 },
  name: { flexShrink: 1 },
  total: { flexShrink: 0 },
});
