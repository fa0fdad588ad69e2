import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../i18n';
import { Staffing } from './Staffing';

const PANEL_WIDTH = 320;

/** The staffing of a shift beside the grid of a wide window. It takes Staffing's props. */
export function StaffingPanel(staffingProps) {
  return <Staffing {...staffingProps} Frame={PanelFrame} />;
}

function PanelFrame({ title, subtitle, action, footer, errorMessage, onClose, children }) {
  const colors = useColors();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View role="region" aria-label={t('planning.staffing.title')} style={[styles.panel, surface]}>
      <Column gap="none" style={styles.header}>
        <Row gap="none">
          <Text
            role="heading"
            aria-level={2}
            variant="headline"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>
          {action}
          <IconButton
            icon="close"
            label={t('common.close')}
            color="onSurfaceVariant"
            onPress={onClose}
          />
        </Row>
        <Text color="onSurfaceVariant">{subtitle}</Text>
      </Column>
      <View style={styles.fill}>{children}</View>
      {footer ? <ActionBar errorMessage={errorMessage}>{footer}</ActionBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH, borderLeftWidth: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.screen },
  fill: { flex: 1 },
});
