import { useIsKioskMode } from '../../hooks/useIsKioskMode';
import { useProject } from '../../hooks/useProject';
import { TourGuide } from './TourGuide';
import { TourOffer } from './TourOffer';

export function PracticeOverlay() {
  const isKioskMode = useIsKioskMode();
  if (useProject()?.project.is_practice) return <TourGuide />;
  return isKioskMode ? null : <TourOffer />;
}
