import {useNavigation} from '@react-navigation/native';

/** Returns a callback that leaves the screen, and only that one after a double tap. */
export function useGoBack() {
  const navigation = useNavigation();

  return function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
