import {Linking} from 'react-native';

export function createLinking() {
  return {
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),

    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
