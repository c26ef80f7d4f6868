import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the keyboard's height above the bottom inset, or 0 while it is hidden. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) =>
        setKeyboardHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Only iOS includes the inset in the height that it reports.
  return Platform.OS === 'ios'
    ? Math.max(keyboardHeight - insets.bottom, 0)
    : keyboardHeight;
}
