import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectCanScan} from '../store';

/** Returns a callback that opens Capture, or the Paywall when no match is left. */
export function useStartScan() {
  const navigation = useNavigation();
  const canScan = useSelector(selectCanScan);

  return function startScan() {
    if (canScan) {
      navigation.navigate('Capture');
    } else {
      navigation.navigate('Paywall', {reason: 'quota'});
    }
  };
}
