import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { radii, spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { FloatingCard } from './FloatingCard';
import { CompletionCard } from './StepCard';
import { routesThatOutlastTasks } from './stepGuides';
import { StepPointer } from './StepPointer';
import { useHasClosedTour, usePracticeTourQuery } from './usePracticeTour';
import { useAnchorLayout } from './useAnchorLayout';

// Clears the tab bar, or the buttons at the bottom of a screen.
const RESTORE_BUTTON_OFFSET = 88;

/** The step cards over the screens of the practice project. */
export function TourGuide() {
  const { projectId } = useProject();
  const tour = usePracticeTourQuery().data;
  const [hasClosedTour, setHasClosedTour] = useHasClosedTour();
  // After a restart the cache still holds the progress in the previous project.
  if (tour?.project?.id !== projectId) return null;
  const stepIndex = tour.steps.findIndex((step) => step.state === 'pending');
  if (stepIndex === -1 && hasClosedTour) return null;
  return (
    <TourLayer
      key={stepIndex}
      tour={tour}
      stepIndex={stepIndex}
      onClose={() => setHasClosedTour(true)}
    />
  );
}

function TourLayer({ tour, stepIndex, onClose }) {
  const layerRef = useRef(null);
  const anchorLayout = useAnchorLayout(layerRef);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const area = { width, height, insets: useSafeAreaInsets() };
  const [isMinimized, setIsMinimized] = useState(false);
  const cardProps = { tour, onMinimize: () => setIsMinimized(true) };

  // Forms and unrelated screens stay free of cards.
  const allowsCard =
    'tab:More' in anchorLayout.rectangleByName ||
    routesThatOutlastTasks.includes(anchorLayout.routeName);

  function renderCard() {
    if (isMinimized) return <RestoreButton area={area} onPress={() => setIsMinimized(false)} />;
    if (stepIndex >= 0)
      return <StepPointer {...{ area, anchorLayout, stepIndex }} {...cardProps} />;
    return (
      <FloatingCard area={area}>
        <CompletionCard onClose={onClose} {...cardProps} />
      </FloatingCard>
    );
  }

  return (
    <View
      ref={layerRef}
      collapsable={false}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={styles.layer}
    >
      {width > 0 && allowsCard && renderCard()}
    </View>
  );
}

function RestoreButton({ area, onPress }) {
  return (
    <Button
      size="compact"
      icon="school"
      label={t('practice.restore')}
      onPress={onPress}
      style={[styles.restoreButton, { bottom: area.insets.bottom + RESTORE_BUTTON_OFFSET }]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  restoreButton: { position: 'absolute', left: spacing.screen, borderRadius: radii.round },
});
