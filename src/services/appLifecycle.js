import {AppState} from 'react-native';

export function createAppLifecycle() {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
