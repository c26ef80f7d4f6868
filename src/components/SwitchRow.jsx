import {useEffect} from 'react';
import {Animated, StyleSheet, useAnimatedValue, View} from 'react-native';
import {useMotion} from '../hooks/useMotion';
import {DURATION_MS, useTheme} from '../theme';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 20;

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function SwitchRow({title, subtitle, isOn, onChange, ...rowProps}) {
  const {colors} = useTheme();
  const {createTiming} = useMotion();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const translateX = useAnimatedValue(thumbOffset);

  useEffect(() => {
    createTiming(translateX, thumbOffset, {
      duration: DURATION_MS.short,
    }).start();
  }, [createTiming, thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <ListRow title={title} subtitle={subtitle} {...rowProps}>
        <View
          style={[
            styles.track,
            {backgroundColor: isOn ? colors.primary : colors.borderStrong},
          ]}>
          <Animated.View
            style={[
              styles.thumb,
              {backgroundColor: colors.onHero, transform: [{translateX}]},
            ]}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {width: 50, padding: 2, borderRadius: 15},
  thumb: {width: 26, height: 26, borderRadius: 13},
});
