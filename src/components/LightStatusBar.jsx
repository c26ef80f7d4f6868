import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Keeps the status bar readable while a screen with a dark top has focus. */
export function LightStatusBar() {
  const isFocused = useIsFocused();

  return isFocused && <StatusBar barStyle="light-content" />;
}
