import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '../constants/theme';

const MIN_REGULAR_WIDTH = 380;

/** Returns whether a headline, at the device's text size, leaves no room for a badge beside it. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, maxFontScales.headline) < MIN_REGULAR_WIDTH;
}
