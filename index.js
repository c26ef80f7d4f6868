// uuid reads the global `crypto`, which this import defines.
import 'react-native-get-random-values';
import {registerApp} from './src/registerApp';
import {createNativeServices} from './src/services';

registerApp(createNativeServices());
