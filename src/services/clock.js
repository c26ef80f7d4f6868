import {NativeModules} from 'react-native';

export function createClock() {
  const {TinctureClock} = NativeModules;
  return {
    getNow: () => Date.now(),
    // Hermes caches the time zone, so Date's offset is stale after a zone change.
    getUtcOffsetMinutes: timestamp =>
      TinctureClock.getUtcOffsetMinutes(timestamp),
  };
}
