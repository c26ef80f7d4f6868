// The entry point of debug builds on a phone.
import 'react-native-get-random-values';
import {registerApp} from '../src/registerApp';
import {createNativeServices} from '../src/services';
import {FakeBilling} from './fakes/FakeBilling';

// Set to true to test purchases against StoreKit or Play Billing.
const USE_STORE_BILLING = false;

const services = createNativeServices();
if (!USE_STORE_BILLING) {
  services.billing = new FakeBilling({storage: services.storage});
}

registerApp(services);
