import {
  convertHexToLab,
  getChroma,
  getSquaredDistance,
} from '../analysis/color';

// Colors are compared in CIELAB with lightness scaled down and chroma
// compressed, so that a shaded leaf is nearer to green than to gray.
const LIGHTNESS_SCALE = 0.8;
const CHROMA_SCALE = 2;
const HALF_SCALE_CHROMA = 35;
// The distance in that space at which two colors are half similar.
const HALF_SIMILARITY_DISTANCE = 15;

const affinityPointsByHex = new Map();

function convertHexToPoint(hex) {
  const color = convertHexToLab(hex);
  const scale = CHROMA_SCALE / (1 + getChroma(color) / HALF_SCALE_CHROMA);
  return {l: color.l * LIGHTNESS_SCALE, a: color.a * scale, b: color.b * scale};
}

function getAffinityPoint(hex) {
  let point = affinityPointsByHex.get(hex);
  if (!point) {
    point = convertHexToPoint(hex);
    affinityPointsByHex.set(hex, point);
  }
  return point;
}

/** Prepares a photo's palette once, for comparison with many fragrances. */
export function createSwatches({paletteHex, paletteWeights}) {
  return paletteHex.map((hex, index) => ({
    hex,
    weight: paletteWeights[index],
    point: convertHexToPoint(hex),
  }));
}

/** Returns each swatch's similarity, 0 to 1, to the nearest color of `colorAffinity`. */
export function computeSwatchSimilarities(swatches, colorAffinity) {
  const affinityPoints = colorAffinity.map(getAffinityPoint);
  return swatches.map(({point}) => {
    const squaredDistance = affinityPoints.reduce(
      (min, other) => Math.min(min, getSquaredDistance(point, other)),
      Infinity,
    );
    return 1 / (1 + squaredDistance / HALF_SIMILARITY_DISTANCE ** 2);
  });
}

/** Returns how much of the palette, 0 to 1, the fragrance's colors cover. */
export function computeColorOverlap(swatches, colorAffinity) {
  return computeSwatchSimilarities(swatches, colorAffinity).reduce(
    (sum, similarity, index) => sum + similarity * swatches[index].weight,
    0,
  );
}
