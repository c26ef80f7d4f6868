import {StyleSheet, View} from 'react-native';

/** Puts its children at the two ends of a line, and wraps them when the text is large. */
export function SplitRow({style, children}) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
