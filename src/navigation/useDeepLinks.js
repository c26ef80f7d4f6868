import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../hooks/useServices';

const HOME_URL = 'tincture://home';

/** Handles links while the app runs. A cold start needs nothing: it opens on Home, or on the quiz. */
export function useDeepLinks(navigationRef, isQuizComplete) {
  const {linking} = useServices();

  useEffect(
    () =>
      linking.subscribeToUrls(url => {
        if (isQuizComplete && url === HOME_URL) {
          navigationRef.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
        }
      }),
    [isQuizComplete, linking, navigationRef],
  );
}
