import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {ErrorScreen} from '../components/ErrorScreen';

/** Mounts a hidden tab in an interruptible render after Home, so that its first visit does not wait. */
export function DeferredTab({children}) {
  const isFocused = useIsFocused();
  const isMounted = useDeferredValue(true, isFocused);

  function renderErrorScreen(retry) {
    return isFocused && <ErrorScreen retryLabel="Try again" onRetry={retry} />;
  }

  // Without a boundary of its own, one failing tab would block every launch.
  return (
    <ErrorBoundary renderFallback={renderErrorScreen}>
      {(isFocused || isMounted) && children}
    </ErrorBoundary>
  );
}
