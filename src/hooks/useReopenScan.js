import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {recordActivity} from '../store';

export function useReopenScan() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return function reopenScan(scanId) {
    dispatch(recordActivity({type: 'reopenScan', key: scanId}));
    navigation.navigate('Results', {scanId});
  };
}
