import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** One choice of a group. The border is an overlay, so that selection does not move the content. */
export function RadioCard({
  label,
  isSelected,
  style,
  children,
  ...touchableProps
}) {
  const {colors} = useTheme();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.card, {backgroundColor: colors.surface}, style]}
      {...touchableProps}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isSelected && styles.selectedBorder,
          {borderColor: isSelected ? colors.primary : colors.border},
        ]}
      />
    </Touchable>
  );
}

export function RadioMark({isSelected}) {
  return isSelected ? (
    <Icon name="check-circle" size={22} color="primary" />
  ) : (
    <Icon name="circle-outline" size={22} color="borderStrong" />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, overflow: 'hidden'},
  border: {borderWidth: 1, borderRadius: RADIUS.card, pointerEvents: 'none'},
  selectedBorder: {borderWidth: 2},
});
