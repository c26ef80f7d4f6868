import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {ASPECT_RATIO, BODIES, CAPS, VIEW_BOX} from '../../theme/bottleParts';

/** `color` is a theme color token. */
export function BottleSilhouette({design, height, color = 'silhouette'}) {
  const {colors} = useTheme();
  const body = BODIES[design.body];

  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox={VIEW_BOX}>
        <Path
          d={CAPS[design.cap]}
          transform={`translate(0 ${body.top})`}
          fill={colors[color]}
        />
        <Path d={body.path} fill={colors[color]} />
      </Svg>
    </View>
  );
}
