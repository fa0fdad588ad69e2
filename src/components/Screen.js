import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useIsWide } from '../hooks/useIsWide';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { ActionBar } from './ActionBar';

/**
 * The frame of a screen: safe areas, keyboard avoidance, and `footer` buttons that stay above the
 * keyboard. Forms use `background="surface"`. In a wide window the content is a centred column
 * unless `isFullWidth`.
 */
export function Screen({
  header,
  footer,
  errorMessage,
  background = 'background',
  isFullWidth,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasTabBarBelow = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = hasTabBarBelow ? 0 : insets.bottom;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const columnStyle = !isFullWidth && styles.column;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, safeArea, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, columnStyle, !footer && { paddingBottom: bottomInset }]}>
        {header}
        {children}
      </View>
      {footer ? (
        <ActionBar errorMessage={errorMessage} bottomInset={bottomInset} contentStyle={columnStyle}>
          {footer}
        </ActionBar>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen's margins. `onRefresh` adds pull to refresh. */
export function ScrollContent({ onRefresh, gap = 'md', style, ...props }) {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
