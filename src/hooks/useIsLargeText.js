import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when the system text size needs the room of side pictures and extra columns. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
