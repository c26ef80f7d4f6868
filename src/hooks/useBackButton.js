import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from './useServices';

/** While `isEnabled` and the screen has focus, Android's back button calls `onPress` in place of leaving. */
export function useBackButton(isEnabled, onPress) {
  const navigation = useNavigation();
  const {backButton} = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return backButton.subscribeToPress(() => {
      const isHandled = navigation.isFocused();
      if (isHandled) {
        onPress();
      }
      return isHandled;
    });
  }, [backButton, isEnabled, navigation, onPress]);
}
