import {convertRgbToLab65, formatHex, parseHex} from 'culori';

/** A pixel with a lower alpha counts as transparent. */
export const MIN_OPAQUE_ALPHA = 128;

const WARMEST_HUE_RADIANS = (50 * Math.PI) / 180;

/** Converts sRGB channels from 0 to 255 to CIELAB `{l, a, b}`. */
export function convertRgbToLab(red, green, blue) {
  return convertRgbToLab65({r: red / 255, g: green / 255, b: blue / 255});
}

export function convertHexToLab(hex) {
  return convertRgbToLab65(parseHex(hex));
}

export function convertLabToHex({l, a, b}) {
  return formatHex({mode: 'lab65', l, a, b}).toUpperCase();
}

export function getChroma({a, b}) {
  return Math.sqrt(a * a + b * b);
}

export function getSquaredDistance(first, second) {
  const l = first.l - second.l;
  const a = first.a - second.a;
  const b = first.b - second.b;
  return l * l + a * a + b * b;
}

// The hottest loop of a scan. The distance is inlined because the phone has no JIT.
export function findNearestIndex({l, a, b}, candidates) {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index];
    const deltaL = l - candidate.l;
    const deltaA = a - candidate.a;
    const deltaB = b - candidate.b;
    const distance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** The warm-cool scale of Ou et al. 2004: about -2 to 2, and -0.5 for any gray. */
export function computeHeat(color) {
  const hue = Math.atan2(color.b, color.a);
  return (
    -0.5 + 0.02 * getChroma(color) ** 1.07 * Math.cos(hue - WARMEST_HUE_RADIANS)
  );
}

/** The active-passive scale of Ou et al. 2004: -2.1 for taupe, about 3 for pure red. */
export function computeActivity({l, a, b}) {
  return -2.1 + 0.06 * Math.hypot(l - 50, a - 3, (b - 17) / 1.4);
}

/** The hue direction at right angles to heat, in chroma units: green is negative, magenta positive. */
export function computeTint({a, b}) {
  return a * Math.sin(WARMEST_HUE_RADIANS) - b * Math.cos(WARMEST_HUE_RADIANS);
}

/**
 * Scales chroma by `gain` near gray and by less as it grows, by half at
 * `halfGainChroma`. CIELAB overstates differences between vivid colors.
 */
export function compressChroma(color, {gain, halfGainChroma}) {
  const scale = gain / (1 + getChroma(color) / halfGainChroma);
  return {l: color.l, a: color.a * scale, b: color.b * scale};
}

/** The inverse of compressChroma. */
export function expandChroma(color, {gain, halfGainChroma}) {
  const scale = 1 / (gain - getChroma(color) / halfGainChroma);
  return {l: color.l, a: color.a * scale, b: color.b * scale};
}
