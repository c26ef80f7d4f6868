import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme';
import {Icon} from './Icon';

export function IconCircle({name, size = 40, color = 'primary'}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.primaryTint,
        },
      ]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
