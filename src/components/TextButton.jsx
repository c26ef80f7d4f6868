import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function TextButton({
  label,
  icon,
  color = 'primary',
  textVariant = 'captionStrong',
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={19} color={color} />}
      <AppText variant={textVariant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
