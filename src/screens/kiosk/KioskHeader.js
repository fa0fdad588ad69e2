import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function KioskHeader({ onExit }) {
  const { project, membership, postById } = useProject();
  const pendingCount = usePendingRecords().length;
  const onlyPost = membership.post_ids.length === 1 ? postById.get(membership.post_ids[0]) : null;

  return (
    <Row style={styles.header}>
      <Logo size={36} />
      <Column gap="none" grow>
        <Text role="heading" aria-level={1} variant="denseTitle" {...LINE_PROPS}>
          {onlyPost?.name ?? t('kiosk.title')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" {...LINE_PROPS}>
          {project.name}
        </Text>
      </Column>
      {project.is_practice && (
        <Badge tone="primary" icon="school" label={t('common.practice')} isPill />
      )}
      {pendingCount > 0 && (
        <Badge
          tone="warning"
          icon="cloud-upload-outline"
          label={t('common.toSync', { count: pendingCount })}
          isPill
        />
      )}
      {onExit && (
        <Touchable aria-label={t('kiosk.exit.button')} onPress={onExit} style={styles.exit}>
          <Icon name="lock-outline" size={18} />
          <Text color="onSurfaceVariant" {...LINE_PROPS}>
            {t('kiosk.exit.button')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingLeft: spacing.screen, paddingRight: spacing.sm },
  exit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
