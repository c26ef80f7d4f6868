import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {removeFromWardrobe, saveFragrance, selectIsSaved} from '../store';
import {DOUBLE_TAP_INTERVAL_MS} from '../theme';

/** Saves or removes a fragrance. A full Wardrobe opens the Paywall, which resumes the save. */
export function useSaveToggle(fragranceId, match = null) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lastTapTimeRef = useRef(-Infinity);
  const isSaved = useSelector(state => selectIsSaved(state, fragranceId));

  function toggleSaved() {
    // The second half of a double tap must not undo the first.
    if (performance.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastTapTimeRef.current = performance.now();

    if (isSaved) {
      dispatch(removeFromWardrobe(fragranceId));
      return;
    }
    const pendingSave = {fragranceId, match};
    if (dispatch(saveFragrance(pendingSave)) === 'full') {
      navigation.navigate('Paywall', {reason: 'wardrobe', pendingSave});
    }
  }

  return {isSaved, toggleSaved};
}
