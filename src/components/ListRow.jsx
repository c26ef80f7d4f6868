import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconCircle} from './IconCircle';
import {Touchable} from './Touchable';

export function ListRow({
  icon,
  title,
  subtitle,
  isDanger = false,
  style,
  children,
}) {
  return (
    <View style={[styles.row, style]}>
      {icon && (
        <IconCircle name={icon} color={isDanger ? 'danger' : 'primary'} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDanger ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function ListRowButton({
  title,
  subtitle,
  isDisabled = false,
  onPress,
  ...rowProps
}) {
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      disabled={isDisabled}
      onPress={onPress}>
      <ListRow title={title} subtitle={subtitle} {...rowProps}>
        <Icon name="chevron-right" size={22} color="textMuted" />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
  text: {flex: 1},
});
