import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {FRAGRANCES} from '../../data/catalog';
import {filterByPreferences} from '../../domain/preferences';
import {selectPreferences, setPreferences} from '../../store';

/** Each change is stored at once, unless it leaves too few fragrances. */
export function usePreferences() {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  const [isChangeRejected, setIsChangeRejected] = useState(false);
  const candidateCount = useMemo(
    () => filterByPreferences(FRAGRANCES, preferences).length,
    [preferences],
  );

  function changePreferences(change) {
    const status = dispatch(setPreferences({...preferences, ...change}));
    setIsChangeRejected(status === 'tooFewCandidates');
  }

  function toggleListValue(listName, value) {
    const values = preferences[listName];
    changePreferences({
      [listName]: values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    });
  }

  return {
    preferences,
    candidateCount,
    isChangeRejected,
    changePreferences,
    toggleListValue,
  };
}
