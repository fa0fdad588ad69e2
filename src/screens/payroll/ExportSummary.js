import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';

const NO_BREAK_SPACE = '\u00a0';
const FORMAT_ICONS = { csv: 'file-delimited', xlsx: 'file-table' };

/** Describes the file that the current choices give. */
export function ExportSummary({ totals, fileStem, format, isLoading }) {
  const colors = useColors();
  return (
    <Column gap="md" style={[styles.panel, { backgroundColor: colors.background }]}>
      <Row gap="md">
        <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
          {isLoading ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : (
            <Icon name={FORMAT_ICONS[format]} size={24} color="onPrimaryContainer" />
          )}
        </View>
        <Column gap="none" grow aria-live="polite">
          <Text variant="headline" tabular>
            {joinDetails(
              t('payroll.rows', { count: totals.row_count }),
              formatDuration(totals.minutes).replace(' ', NO_BREAK_SPACE),
            )}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {`${fileStem}.${format}`}
          </Text>
        </Column>
      </Row>
      <Divider bold />
      <Text variant="small" color="onSurfaceVariant">
        {t('payroll.columns')}
        {format === 'xlsx' && ` ${t('payroll.totalsSheet')}`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.row, borderRadius: radii.card },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
