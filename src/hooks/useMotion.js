import {createContext, useContext, useEffect, useMemo} from 'react';
import {Animated, Easing, useAnimatedValue} from 'react-native';
import {DURATION_MS} from '../theme';
import {useServices} from './useServices';

export const ReduceMotionContext = createContext(false);

/** Every animation is built by `createTiming`, which finishes at once under Reduce Motion. */
export function useMotion() {
  const isReduceMotionEnabled = useContext(ReduceMotionContext);
  const {animation} = useServices();

  return useMemo(() => {
    function createTiming(
      value,
      toValue,
      {
        duration = DURATION_MS.medium,
        delay = 0,
        easing = Easing.out(Easing.quad),
      } = {},
    ) {
      return Animated.timing(value, {
        toValue,
        easing,
        duration: isReduceMotionEnabled ? 0 : duration,
        delay: isReduceMotionEnabled ? 0 : delay,
        useNativeDriver: animation.hasNativeDriver,
      });
    }
    return {createTiming, isReduceMotionEnabled};
  }, [animation, isReduceMotionEnabled]);
}

/** Returns a value that runs from 0 to 1 repeatedly, and stays at 0 under Reduce Motion. */
export function useLoopingValue(duration) {
  const {createTiming, isReduceMotionEnabled} = useMotion();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    if (isReduceMotionEnabled) {
      return undefined;
    }
    const loop = Animated.loop(
      createTiming(progress, 1, {duration, easing: Easing.linear}),
    );
    loop.start();
    return () => loop.stop();
  }, [createTiming, duration, isReduceMotionEnabled, progress]);

  return progress;
}
