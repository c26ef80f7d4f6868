import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {FAMILY_STYLES} from '../../theme';

const TIER_SHAPES = [
  {path: 'M75 4L96 53H54Z', iconTop: '21%'},
  {path: 'M49 65H101L122 115H28Z', iconTop: '50%'},
  {path: 'M23 127H127L147 177H3Z', iconTop: '84%'},
];
const ICON_SIZE = 18;

/** `families` gives the color and icon of the top, heart and base tier. */
export function NotesPyramid({families}) {
  const tiers = TIER_SHAPES.map((shape, index) => ({
    ...shape,
    ...FAMILY_STYLES[families[index]],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label="Notes pyramid"
      style={styles.pyramid}>
      <Svg width="100%" height="100%" viewBox="0 0 150 180">
        {tiers.map(({path, color}) => (
          <Path
            key={path}
            d={path}
            fill={color}
            stroke={color}
            strokeWidth={6}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {tiers.map(({icon, iconTop}) => (
        <View key={iconTop} style={[styles.icon, {top: iconTop}]}>
          <Icon name={icon} size={ICON_SIZE} color="onHero" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pyramid: {width: '41%', aspectRatio: 150 / 180},
  icon: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    marginTop: -ICON_SIZE / 2,
  },
});
