import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size needs a layout that gives text more room. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
