import {StyleSheet, View} from 'react-native';

/** Lays chips out in rows that wrap. */
export function ChipGroup({style, ...viewProps}) {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
