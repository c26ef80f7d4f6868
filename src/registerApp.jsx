import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import appConfig from '../app.json';
import {App} from './App';

/** Registers the component that the native projects mount. */
export function registerApp(services) {
  function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appConfig.name, () => Root);
}
