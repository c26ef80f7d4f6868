import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {HERO_GRADIENT} from '../theme';

/** Returns evenly spaced stops. Not a component, because SVG gradients read their direct children. */
export function renderStops(colors, opacities = []) {
  return colors.map((color, index) => (
    <Stop
      key={index}
      offset={index / (colors.length - 1)}
      stopColor={color}
      stopOpacity={opacities[index] ?? 1}
    />
  ));
}

function GradientLayer({gradientId, children}) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>{children}</Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent from top to bottom. */
export const Gradient = memo(function Gradient({colors, opacities}) {
  const gradientId = useId();

  return (
    <GradientLayer gradientId={gradientId}>
      <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
        {renderStops(colors, opacities)}
      </LinearGradient>
    </GradientLayer>
  );
});

/** Fills its parent with the brand teal, lit from the upper right. */
export const HeroGradient = memo(function HeroGradient() {
  const gradientId = useId();

  return (
    <GradientLayer gradientId={gradientId}>
      <RadialGradient
        id={gradientId}
        gradientUnits="userSpaceOnUse"
        cx="75"
        cy="15"
        fx="75"
        fy="15"
        r="100">
        {renderStops(HERO_GRADIENT)}
      </RadialGradient>
    </GradientLayer>
  );
});

/** Fills its parent with a light that fades out from the center. */
export function Glow({color, opacity}) {
  const gradientId = useId();

  return (
    <GradientLayer gradientId={gradientId}>
      <RadialGradient id={gradientId}>
        {renderStops([color, color, color], [opacity, opacity * 0.45, 0])}
      </RadialGradient>
    </GradientLayer>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});
