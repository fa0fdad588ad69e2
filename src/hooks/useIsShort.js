import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 640;

/** Returns whether the window, at the device's text size, has room only for essential content. */
export function useIsShort() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT;
}
