import {NativeModules} from 'react-native';

export function createWidgetBridge() {
  const {TinctureWidgetBridge} = NativeModules;
  return {
    writeSnapshot: snapshot =>
      TinctureWidgetBridge.writeSnapshot(JSON.stringify(snapshot)),
  };
}
