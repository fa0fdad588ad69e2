import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

/** Returns whether the window has room for the navigation rail, grids and tables. */
export function useIsWide() {
  return useWindowDimensions().width >= sizes.wideWindow;
}
