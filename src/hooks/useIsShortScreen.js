import {useSafeAreaFrame} from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 700;

/** True on phones where a full-size heading would push the screen's choices out of view. */
export function useIsShortScreen() {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
