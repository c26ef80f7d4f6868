import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';

/** Mounts a hidden tab in an interruptible render after Home, so that its first visit does not wait. */
export function DeferredTab({children}) {
  const isFocused = useIsFocused();
  const isMounted = useDeferredValue(true, isFocused);

  return (isFocused || isMounted) && children;
}
