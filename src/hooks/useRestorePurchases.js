import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {restorePurchases} from '../store';

export function useRestorePurchases() {
  const dispatch = useDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore() {
    setIsRestoring(true);
    await dispatch(restorePurchases());
    setIsRestoring(false);
  }

  return {isRestoring, startRestore};
}
