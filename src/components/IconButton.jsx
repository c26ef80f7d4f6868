import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, color, style, onPress}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      onPress={onPress}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
