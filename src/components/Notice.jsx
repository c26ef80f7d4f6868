import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** A tinted line of information. `children` is an optional control at its end. */
export function Notice({icon, title, message, children}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.notice, {backgroundColor: colors.primaryTint}]}>
      <Icon name={icon} size={22} color="primary" />
      <AppText variant="caption" style={styles.text}>
        {title && <AppText variant="captionStrong">{title} </AppText>}
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
  },
  text: {flex: 1, paddingVertical: 12},
});
