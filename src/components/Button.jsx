import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADIUS, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_TOKENS = {
  action: {fill: 'action', border: 'action', content: 'onAction'},
  outline: {border: 'primary', content: 'primary'},
  danger: {fill: 'dangerFill', border: 'dangerFill', content: 'onHero'},
  disabled: {fill: 'surfaceMuted', border: 'border', content: 'textMuted'},
};

export function Button({
  label,
  icon,
  variant = 'action',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {fill, border, content} =
    VARIANT_TOKENS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        !isCompact && styles.regular,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 16 : 20} color={content} />
      )}
      <AppText
        isCentered
        variant={isCompact ? 'captionStrong' : 'button'}
        color={content}
        style={styles.label}>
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
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  regular: {minHeight: 52, paddingHorizontal: 20},
  label: {flexShrink: 1},
});
