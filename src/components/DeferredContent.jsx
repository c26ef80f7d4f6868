import {useDeferredValue} from 'react';

/** Mounts content that starts off screen in a second, interruptible render. */
export function DeferredContent({children}) {
  const isMounted = useDeferredValue(true, false);

  return isMounted && children;
}
