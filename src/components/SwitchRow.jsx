import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../theme';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function SwitchRow({title, subtitle, isOn, onChange, ...rowProps}) {
  const {colors} = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      style={styles.row}
      onPress={() => onChange(!isOn)}>
      <ListRow title={title} subtitle={subtitle} {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onHero}
            trackColor={{false: colors.borderStrong, true: colors.primary}}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  indicator: {pointerEvents: 'none'},
});
