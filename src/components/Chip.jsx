import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function Chip({label, dotColor, icon, isSelected = false}) {
  const {colors} = useTheme();
  const contentColor = isSelected ? 'primary' : 'text';
  const colorStyle = isSelected
    ? {backgroundColor: colors.primaryTint, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.borderStrong};

  return (
    <View style={[styles.chip, colorStyle]}>
      {isSelected && <Icon name="check" size={14} color={contentColor} />}
      {dotColor && !isSelected && (
        <View style={[styles.dot, {backgroundColor: dotColor}]} />
      )}
      <AppText
        variant="captionStrong"
        color={contentColor}
        style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color="textMuted" />}
    </View>
  );
}

/** A tappable Chip. Pass `role` "radio" or "checkbox" together with `isSelected`. */
export function ChipButton({
  role,
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  ...chipProps
}) {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}>
      <Chip label={label} isSelected={isSelected} {...chipProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  dot: {width: 10, height: 10, marginHorizontal: 2, borderRadius: 5},
  label: {flexShrink: 1},
  target: {justifyContent: 'center', flexShrink: 1},
});
