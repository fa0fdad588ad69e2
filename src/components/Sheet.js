import { useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxFontScales, radii, sizes, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useIsWide } from '../hooks/useIsWide';
import { useModalFocus } from '../hooks/useModalFocus';
import { t } from '../i18n';
import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ScrollContent } from './Screen';
import { Text } from './Text';

const ENTRANCE_DISTANCE = 48;

/** A bottom sheet over the current screen, shown while it is mounted. It takes SheetFrame's props. */
export function Sheet(frameProps) {
  return (
    <Portal>
      <SheetFrame {...frameProps} />
    </Portal>
  );
}

/**
 * The backdrop and panel of a sheet; a centred dialog in a wide window. A route with `isSheet`
 * renders it directly. `hasOwnScroll` is for children that are a list, and `isTall` gives them the
 * full height. `badge` moves under the title when narrow; `action` stays beside the close button.
 */
export function SheetFrame({
  title,
  subtitle,
  badge,
  action,
  footer,
  errorMessage,
  onClose,
  isTall,
  hasOwnScroll,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const panelRef = useModalFocus(onClose);
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_DISTANCE));
  // The header does not scroll, so long names must leave room for a tall sheet's list.
  const headerLineCount = isTall ? 2 : undefined;

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const entrance = Animated.timing(translateY, { toValue: 0, duration: 180, useNativeDriver });
    entrance.start();
    return () => entrance.stop();
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An open keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
      style={[
        styles.overlay,
        isWide && styles.wideOverlay,
        { paddingTop: insets.top + spacing.xxl },
      ]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <Animated.View
        ref={panelRef}
        style={[
          styles.panel,
          isTall && styles.tallPanel,
          isWide && styles.widePanel,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <Row gap="xs" style={styles.header}>
          <Column gap="none" grow>
            <Text role="heading" aria-level={2} variant="headline" numberOfLines={headerLineCount}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                color="onSurfaceVariant"
                numberOfLines={headerLineCount}
                maxFontSizeMultiplier={maxFontScales.control}
              >
                {subtitle}
              </Text>
            ) : null}
            {isNarrow && badge ? <Row style={styles.badgeLine}>{badge}</Row> : null}
          </Column>
          {!isNarrow && badge}
          {action}
          <IconButton
            icon="close"
            label={t('common.close')}
            color="onSurfaceVariant"
            onPress={onClose}
          />
        </Row>
        <View style={isTall ? styles.tallPanel : styles.body}>
          {hasOwnScroll ? children : <ScrollContent>{children}</ScrollContent>}
        </View>
        {footer ? <ActionBar errorMessage={errorMessage}>{footer}</ActionBar> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  wideOverlay: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  tallPanel: { flex: 1 },
  widePanel: { borderRadius: radii.sheet, maxHeight: 760, marginBottom: spacing.xxl },
  header: {
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  badgeLine: { marginTop: spacing.xs },
  body: { flexShrink: 1 },
});
