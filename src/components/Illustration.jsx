import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect} from 'react-native-svg';
import {renderStops} from './Gradient';

/** Covers its parent with one of the theme's illustrations. */
export function Illustration({illustration}) {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 160"
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {renderStops(illustration.background)}
          </LinearGradient>
        </Defs>
        <Rect width="160" height="160" fill={`url(#${gradientId})`} />
        {illustration.layers.map((layer, index) => (
          <Path key={index} {...layer} />
        ))}
      </Svg>
    </View>
  );
}
