import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path} from 'react-native-svg';
import {MEDALLION_GRADIENTS, useTheme} from '../theme';
import {renderStops} from './Gradient';
import {Icon} from './Icon';

const SCALLOP_COUNT = 16;

function formatRimPoint(scallopIndex, radius) {
  const angle = (2 * Math.PI * scallopIndex) / SCALLOP_COUNT;
  return `${(50 + radius * Math.cos(angle)).toFixed(1)} ${(50 + radius * Math.sin(angle)).toFixed(1)}`;
}

const SCALLOPS = Array.from(
  {length: SCALLOP_COUNT},
  (_, index) =>
    `Q${formatRimPoint(index + 0.5, 54)} ${formatRimPoint(index + 1, 45)}`,
);
const RIM_PATH = `M${formatRimPoint(0, 45)}${SCALLOPS.join('')}Z`;

export function Medallion({icon, category, size, isEarned = true}) {
  const {colors} = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.medallion, {width: size, height: size}]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}>
        {isEarned && (
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              {renderStops(MEDALLION_GRADIENTS[category])}
            </LinearGradient>
          </Defs>
        )}
        <Path
          d={RIM_PATH}
          fill={isEarned ? `url(#${gradientId})` : colors.border}
        />
        <Circle
          cx="50"
          cy="50"
          r="35"
          fill="none"
          stroke={isEarned ? colors.heroBorder : colors.borderStrong}
          strokeWidth="1.5"
          strokeDasharray={isEarned ? undefined : '4 4'}
        />
      </Svg>
      <Icon
        name={icon}
        size={size * 0.4}
        color={isEarned ? 'onHero' : 'textMuted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: {alignItems: 'center', justifyContent: 'center'},
});
