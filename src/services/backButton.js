import {BackHandler} from 'react-native';

export function createBackButton() {
  return {
    /** `listener` returns true when it has handled the press. */
    subscribeToPress(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        listener,
      );
      return () => subscription.remove();
    },
  };
}
