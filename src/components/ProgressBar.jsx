import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect} from 'react-native-svg';
import {PROGRESS_GRADIENT, useTheme} from '../theme';
import {renderStops} from './Gradient';

const BAR_HEIGHT = 6;

/** Decorative: the same figure always stands beside it as text. `fraction` is 0 to 1. */
export const ProgressBar = memo(function ProgressBar({
  fraction,
  isOnHero = false,
}) {
  const {colors} = useTheme();
  const gradientId = useId();

  return (
    <View
      aria-hidden
      style={[
        styles.track,
        {backgroundColor: isOnHero ? colors.heroTrack : colors.border},
      ]}>
      {fraction > 0 && (
        <Svg width="100%" height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId}>
              {renderStops(PROGRESS_GRADIENT)}
            </LinearGradient>
          </Defs>
          <Rect
            width={`${Math.min(fraction, 1) * 100}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={isOnHero ? colors.action : `url(#${gradientId})`}
          />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
});
