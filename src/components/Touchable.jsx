import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../theme';

/** The base of every control: a role, the minimum touch target and press feedback. */
export function Touchable({role = 'button', style, ...pressableProps}) {
  return (
    <Pressable
      role={role}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.8, transform: [{scale: 0.98}]},
});
