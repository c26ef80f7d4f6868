import {
  ActivityIndicator,
  Animated,
  Image,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Gradient} from '../../components/Gradient';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLoopingValue} from '../../hooks/useMotion';
import {RADIUS, useTheme} from '../../theme';

const SWEEP_DURATION_MS = 1400;
const SWEEP_HEIGHT = 140;
const STATUS_TEXT = 'Reading the colors and mood';

export function ScanProgress({photoUri}) {
  const {colors} = useTheme();
  const {height} = useSafeAreaFrame();
  const translateY = useLoopingValue(SWEEP_DURATION_MS).interpolate({
    inputRange: [0, 1],
    outputRange: [-SWEEP_HEIGHT, height],
  });
  useAnnouncement(STATUS_TEXT);

  return (
    <>
      <View style={[styles.frame, {backgroundColor: colors.surfaceMuted}]}>
        <Image
          source={{uri: photoUri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.sweep, {transform: [{translateY}]}]}>
          <Gradient
            colors={[colors.onHero, colors.onHero, colors.onHero]}
            opacities={[0, 0.55, 0]}
          />
        </Animated.View>
      </View>
      <View style={styles.status}>
        <ActivityIndicator
          aria-label="Analyzing"
          size="large"
          color={colors.primary}
        />
        <AppText isCentered variant="title">
          {STATUS_TEXT}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  sweep: {height: SWEEP_HEIGHT},
  status: {gap: 12, paddingTop: 20, paddingBottom: 16},
});
