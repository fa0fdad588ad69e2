import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';
import { getCardPosition } from './getCardPosition';

// Clears the tab bar, and the snackbar that a step's task shows above it.
const BOTTOM_OFFSET = 156;
const ARROW_SIZE = 16;

/** The tour's card, pointing at `target` if there is one. With `isPassive`, touches pass through. */
export function FloatingCard({ area, target, isPassive, children }) {
  const colors = useColors();
  const [cardHeight, setCardHeight] = useState(0);
  const { frame, arrow } = getCardPosition({
    area,
    target,
    cardHeight,
    bottomOffset: BOTTOM_OFFSET,
  });
  const surface = { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View
      role="region"
      aria-label={t('practice.title')}
      aria-live="polite"
      style={[styles.card, surface, frame, isPassive && styles.passive]}
    >
      {arrow && (
        <View
          style={[
            styles.arrow,
            surface,
            arrow.isOnTop ? styles.topArrow : styles.bottomArrow,
            { left: arrow.x - ARROW_SIZE / 2 },
          ]}
        />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setCardHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: radii.card + 4,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.28)',
  },
  passive: { pointerEvents: 'none' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  arrow: { position: 'absolute', width: ARROW_SIZE, height: ARROW_SIZE, borderRadius: 2 },
  topArrow: {
    top: -ARROW_SIZE / 2 - 1,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    transform: [{ rotate: '45deg' }],
  },
  bottomArrow: {
    bottom: -ARROW_SIZE / 2 - 1,
    borderBottomWidth: 1,
    borderRightWidth: 1,
    transform: [{ rotate: '45deg' }],
  },
});
