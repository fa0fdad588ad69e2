import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Anchor } from '../components/Anchor';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { maxFontScales, sizes, spacing } from '../constants/theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useIsWide } from '../hooks/useIsWide';
import { usePendingRecords } from '../hooks/usePendingRecords';
import { useProject } from '../hooks/useProject';
import { useUser } from '../hooks/useUser';
import { t } from '../i18n';
import { getAudience, hasPermission } from '../utils/permissions';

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
      {isTab && <TabActions isPractice={project.is_practice} />}
      {!isTab && project?.is_practice && !isAccountWide && <PracticeBadge />}
      {children}
    </Row>
  );
}

/** The badges of a tab, and on a phone's first staff tab the button that opens Clock. */
function TabActions({ isPractice }) {
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const firstTabName = useNavigationState((state) => state.routeNames[0]);
  const user = useUser();
  const pendingCount = usePendingRecords().length;
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();

  // Staff tabs have up to three icon buttons, which leave a phone room for at most one badge.
  const isStaffPhone = getAudience(user) === 'staff' && !isWide;
  // The project's name below the title also marks a practice project.
  const omitsPracticeBadge = isStaffPhone && (isNarrow || pendingCount > 0);
  const hasClockButton =
    isStaffPhone && routeName === firstTabName && hasPermission(user, 'clock.self');

  return (
    <>
      {isPractice && !omitsPracticeBadge && <PracticeBadge />}
      {pendingCount > 0 && (
        <PendingSyncBadge count={pendingCount} isCountOnly={isStaffPhone && isNarrow} />
      )}
      {hasClockButton && (
        <Anchor name="tab:Clock">
          <IconButton
            icon="clock-outline"
            label={t('common.myClock')}
            onPress={() => navigation.navigate('Clock')}
          />
        </Anchor>
      )}
    </>
  );
}

function PracticeBadge() {
  return <Badge tone="primary" icon="school" label={t('common.practice')} isPill />;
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

function PendingSyncBadge({ count, isCountOnly }) {
  const navigation = useNavigation();
  const label = t('common.toSync', { count });
  return (
    <Touchable aria-label={label} hitSlop={9} onPress={() => navigation.navigate('SyncStatus')}>
      <Badge
        tone="warning"
        icon="cloud-upload-outline"
        label={isCountOnly ? String(count) : label}
        isPill
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.screen,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  withBackButton: { paddingLeft: spacing.xs },
  line: { maxWidth: '100%' },
  switcher: { flexDirection: 'row', alignItems: 'center' },
});
