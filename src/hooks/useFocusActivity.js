import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {recordActivity} from '../store';

/** Records an activity for quests and badges each time that the screen gains focus. */
export function useFocusActivity(type, key) {
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      dispatch(recordActivity({type, key}));
    }, [dispatch, key, type]),
  );
}
