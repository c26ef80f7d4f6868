import {useEffect} from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Bottle} from '../../components/bottle/Bottle';
import {getBottleDesign} from '../../components/bottle/bottleDesign';
import {BottleSilhouette} from '../../components/bottle/BottleSilhouette';
import {Glow} from '../../components/Gradient';
import {Sparkles} from '../../components/Sparkles';
import {useMotion} from '../../hooks/useMotion';
import {DURATION_MS, getLiquidTones, PROGRESS_GRADIENT} from '../../theme';

// The height of everything on the screen except the bottle.
const PAGE_CHROME_HEIGHT = 390;
const SHAKE_DURATION_MS = 700;
const SHAKE_ANGLES = ['0deg', '0deg', '-5deg', '6deg', '-8deg', '8deg', '0deg'];

export function RevealBackdrop() {
  return (
    <View style={styles.backdropClip}>
      <View style={styles.backdrop}>
        <Glow color={PROGRESS_GRADIENT[1]} opacity={0.6} />
      </View>
    </View>
  );
}

/** Shakes the silhouette, calls `onShakeEnd`, then fills the bottle with color. */
export function RevealBottle({fragrance, onShakeEnd}) {
  const {createTiming} = useMotion();
  const shake = useAnimatedValue(0);
  const fill = useAnimatedValue(0);
  const height = Math.min(
    Math.max(useSafeAreaFrame().height - PAGE_CHROME_HEIGHT, 120),
    340,
  );
  const design = getBottleDesign(fragrance);
  const rotate = shake.interpolate({
    inputRange: [...SHAKE_ANGLES.keys()],
    outputRange: SHAKE_ANGLES,
  });
  const silhouetteOpacity = fill.interpolate({
    inputRange: [0, 1],
    outputRange: [1, 0],
  });
  const haloScale = fill.interpolate({
    inputRange: [0, 1],
    outputRange: [0.5, 1],
  });

  useEffect(() => {
    createTiming(shake, SHAKE_ANGLES.length - 1, {
      duration: SHAKE_DURATION_MS,
      easing: Easing.linear,
    }).start(({finished}) => {
      if (finished) {
        onShakeEnd();
        createTiming(fill, 1, {duration: DURATION_MS.long}).start();
      }
    });
  }, [createTiming, fill, onShakeEnd, shake]);

  return (
    <View style={styles.stage}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {opacity: fill, transform: [{scale: haloScale}]},
        ]}>
        <Glow color={getLiquidTones(design.color).light} opacity={0.7} />
        <Sparkles />
      </Animated.View>
      <Animated.View style={{opacity: fill}}>
        <Bottle design={design} height={height} />
      </Animated.View>
      <Animated.View
        style={[
          styles.silhouette,
          {opacity: silhouetteOpacity, transform: [{rotate}]},
        ]}>
        <BottleSilhouette design={design} height={height} color="heroDeep" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdropClip: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
  backdrop: {left: '-40%', width: '180%', height: '78%'},
  stage: {alignSelf: 'stretch', alignItems: 'center'},
  silhouette: {position: 'absolute'},
});
