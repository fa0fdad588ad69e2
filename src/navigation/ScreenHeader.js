import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { maxFontScales, spacing } from '../constants/theme';
import { usePendingRecords } from '../hooks/usePendingRecords';
import { useProject } from '../hooks/useProject';
import { t } from '../i18n';

/**
 * The title row of a screen, with `children` as its actions. A tab shows the project switcher and
 * the pending-sync badge; any other screen shows a back button, or a close button for `isForm`.
 * `isAccountWide` marks a screen whose changes are real also while a practice project is open.
 */
export function ScreenHeader({ title, subtitle, isForm, isAccountWide, children }) {
  const navigation = useNavigation();
  const project = useProject()?.project;
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasBackButton = !isTab && navigation.canGoBack();

  return (
    <Row gap="xs" style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && (
        <IconButton
          icon={isForm ? 'close' : 'arrow-left'}
          label={t(isForm ? 'common.close' : 'common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Column gap="none" align="flex-start" grow>
        <Text
          role="heading"
          aria-level={1}
          variant="headline"
          numberOfLines={1}
          style={styles.line}
        >
          {title}
        </Text>
        {isTab && <ProjectSwitcher name={project.name} />}
        {subtitle ? (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.control}
            style={styles.line}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {project?.is_practice && !isAccountWide && (
        <Badge tone="primary" icon="school" label={t('common.practice')} isPill />
      )}
      {isTab && <PendingSyncBadge />}
      {children}
    </Row>
  );
}

function ProjectSwitcher({ name }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('common.switchProject', { name })}
      hitSlop={{ top: 24, bottom: 8 }}
      onPress={() => navigation.navigate('SwitchProject')}
      style={[styles.switcher, styles.line]}
    >
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {name}
      </Text>
      <Icon name="menu-down" size={16} />
    </Touchable>
  );
}

function PendingSyncBadge() {
  const navigation = useNavigation();
  const count = usePendingRecords().length;
  if (count === 0) return null;
  return (
    <Touchable hitSlop={9} onPress={() => navigation.navigate('SyncStatus')}>
      <Badge
        tone="warning"
        icon="cloud-upload-outline"
        label={t('common.toSync', { count })}
        isPill
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingLeft: spacing.screen,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  withBackButton: { paddingLeft: spacing.xs },
  line: { maxWidth: '100%' },
  switcher: { flexDirection: 'row', alignItems: 'center' },
});
