import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const TINY_DIAMETER = 144;
const MIN_DIAMETER = 168;
const MAX_DIAMETER = 224;
// The header, tab bar, shift card, status and options together.
const OTHER_CONTENT_HEIGHT = 560;
const TALL_HEIGHT = 840;
const SHORT_HEIGHT = 680;
const TINY_HEIGHT = 600;

/**
 * Keeps the round button and its confirmation in view without scrolling: a short window gets a
 * smaller button, and the shortest, like large text, gets the shift card below it.
 */
export function useClockLayout() {
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  if (isLargeText) return { diameter: MIN_DIAMETER, isTall: false, isShort: true };
  if (height < TINY_HEIGHT) return { diameter: TINY_DIAMETER, isTall: false, isShort: true };
  return {
    diameter: Math.min(MAX_DIAMETER, Math.max(MIN_DIAMETER, height - OTHER_CONTENT_HEIGHT)),
    isTall: height >= TALL_HEIGHT,
    isShort: height < SHORT_HEIGHT,
  };
}
