import {useDispatch} from 'react-redux';
import {showToast} from '../store';
import {useServices} from './useServices';

/** Returns a callback that opens the app's page in the system settings. */
export function useOpenSettings() {
  const dispatch = useDispatch();
  const {linking} = useServices();

  return function openSettings() {
    linking
      .openSettings()
      .catch(() => dispatch(showToast("Couldn't open Settings")));
  };
}
