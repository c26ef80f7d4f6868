import {useEffect, useMemo} from 'react';
import {Animated, useAnimatedValue} from 'react-native';
import {useMotion} from '../hooks/useMotion';
import {DURATION_MS} from '../theme';

/** Fades and lifts its children into view on mount. `delay` is in milliseconds. */
export function FadeIn({delay = 0, style, ...viewProps}) {
  const {createTiming} = useMotion();
  const progress = useAnimatedValue(0);
  // A new interpolation would rebuild the native animation nodes at each render.
  const translateY = useMemo(
    () => progress.interpolate({inputRange: [0, 1], outputRange: [12, 0]}),
    [progress],
  );

  useEffect(() => {
    createTiming(progress, 1, {delay, duration: DURATION_MS.long}).start();
  }, [createTiming, delay, progress]);

  return (
    <Animated.View
      style={[style, {opacity: progress, transform: [{translateY}]}]}
      {...viewProps}
    />
  );
}
