import { StyleSheet, View } from 'react-native';
import { Anchor } from '../components/Anchor';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useIsWide } from '../hooks/useIsWide';

const RAIL_WIDTH = 80;

/** The bottom tabs of a phone, or the navigation rail of a wide window. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();
  const isWide = useIsWide();
  const frame = isWide
    ? [
        styles.rail,
        {
          width: RAIL_WIDTH + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top + spacing.lg,
        },
      ]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View
      role="tablist"
      style={[frame, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {isWide && <Logo size={40} />}
      {state.routes.map((route, index) => (
        <Anchor
          key={route.key}
          name={`tab:${route.name}`}
          style={isWide ? styles.railItem : styles.barItem}
        >
          <TabButton
            {...descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        </Anchor>
      ))}
    </View>
  );
}

function TabButton({ title, iconName, isSelected, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
        ]}
      >
        <Icon
          name={isSelected ? iconName : `${iconName}-outline`}
          size={22}
          color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  barItem: { flex: 1 },
  rail: { alignItems: 'center', gap: spacing.sm, borderRightWidth: 1 },
  railItem: { alignSelf: 'stretch' },
  tab: { alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
