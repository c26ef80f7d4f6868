import {StyleSheet, View} from 'react-native';

// Keeps a color that covers little of the photo wide enough to see.
const MIN_SWATCH_WEIGHT = 0.08;

/** Without `paletteWeights`, the swatches are equally wide. */
export function PaletteBar({
  paletteHex,
  paletteWeights = [],
  style,
  ...viewProps
}) {
  return (
    <View style={[styles.bar, style]} {...viewProps}>
      {paletteHex.map((hex, index) => (
        <View
          key={index}
          style={{
            flexGrow:
              100 * Math.max(paletteWeights[index] ?? 0, MIN_SWATCH_WEIGHT),
            backgroundColor: hex,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', height: 10, borderRadius: 6, overflow: 'hidden'},
});
