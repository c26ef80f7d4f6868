import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme';

const SPARKLES = [
  {x: 9, y: 27, radius: 4.2},
  {x: 23, y: 7, radius: 2.2},
  {x: 89, y: 19, radius: 5.4},
  {x: 93, y: 69, radius: 3},
  {x: 5, y: 77, radius: 2.6},
];

const SPARKLE_PATH = SPARKLES.map(
  ({x, y, radius}) =>
    `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`,
).join('');

/** Scatters stars around the edges of its parent. */
export function Sparkles() {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d={SPARKLE_PATH} fill={colors.heroHighlight} />
      </Svg>
    </View>
  );
}
