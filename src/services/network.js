import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default, NetInfo polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    async isOffline() {
      // fetch() can be stale after a return from the background, and
      // isConnected is false on iOS while the type is still unknown.
      const {type} = await NetInfo.refresh();
      return type === 'none';
    },
  };
}
