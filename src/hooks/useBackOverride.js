import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useBackButton} from './useBackButton';

/** `useBackButton` for a stack screen. The edge swipe of iOS can only leave, so it is off while `isEnabled`. */
export function useBackOverride(isEnabled, onBack) {
  const navigation = useNavigation();
  useBackButton(isEnabled, onBack);

  useEffect(() => {
    navigation.setOptions({gestureEnabled: !isEnabled});
  }, [isEnabled, navigation]);
}
