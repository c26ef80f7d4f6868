import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../theme';
import {AppText} from './AppText';

export function TabHeader({title, color, children}) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        color={color}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: GUTTER,
  },
  title: {flex: 1},
});
