import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {removeFromWardrobe, saveFragrance, selectIsSaved} from '../store';

/** Saves or removes a fragrance. A full Wardrobe opens the Paywall, which resumes the save. */
export function useSaveToggle(fragranceId, match = null) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSaved = useSelector(state => selectIsSaved(state, fragranceId));

  function toggleSaved() {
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
