import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {Provider, useStore} from 'react-redux';

const HIDDEN_UPDATE_DELAY_MS = 400;

function subscribeTab(store, navigation, listener) {
  let timer;
  const unsubscribeFromFocus = navigation.addListener('focus', listener);
  const unsubscribeFromStore = store.subscribe(() => {
    clearTimeout(timer);
    if (navigation.isFocused()) {
      listener();
    } else {
      timer = setTimeout(listener, HIDDEN_UPDATE_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
    unsubscribeFromStore();
  };
}

/** Delays a hidden tab's store updates, so that a tap on another screen does not wait for them. */
export function TabStoreProvider({children}) {
  const navigation = useNavigation();
  const store = useStore();
  const tabStore = useMemo(
    () => ({
      ...store,
      subscribe: listener => subscribeTab(store, navigation, listener),
    }),
    [navigation, store],
  );

  return <Provider store={tabStore}>{children}</Provider>;
}
