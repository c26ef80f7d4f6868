import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from '../theme';

export function Card({style, ...viewProps}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.border},
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
});
