import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { LiveBadge } from './LiveBadge';

const SECTIONS = ['map', 'bars', 'headcount'];

/** The header and section tabs of On site. `action` is the section's header button. */
export function OnSiteFrame({ section, openSection, action, children }) {
  const colors = useColors();
  const isWide = useIsWide();
  const pendingCount = usePendingRecords().length;
  // Beside the sync badge it would hide the title, and the section itself says that it is offline.
  const hasLiveBadge = useIsOnline() || pendingCount === 0;
  const header = (
    <ScreenHeader title={t('onSite.title')}>
      {hasLiveBadge && <LiveBadge />}
      {action}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isFullWidth>
      <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
        {SECTIONS.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === section}
            onPress={() => openSection(name)}
            style={[styles.tab, isWide && styles.wideTab]}
          >
            <Text
              weight={name === section ? 'semibold' : 'regular'}
              color={name === section ? 'primaryText' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {t(`onSite.sections.${name}`)}
            </Text>
            {name === section && (
              <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
            )}
          </Touchable>
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  wideTab: { maxWidth: 132 },
  indicator: {
    position: 'absolute',
    bottom: 0,
    width: 72,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
