// The entry point of debug builds on a phone.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createNativeServices} from '../src/services';
import {FakeBilling} from './fakes/FakeBilling';

// Set to true to test purchases against StoreKit or Play Billing.
const USE_STORE_BILLING = false;

const services = createNativeServices();
if (!USE_STORE_BILLING) {
  services.billing = new FakeBilling({storage: services.storage});
}

function DebugRoot() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugRoot);
