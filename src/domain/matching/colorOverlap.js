import {
  compressChroma,
  convertHexToLab,
  findNearestIndex,
  getSquaredDistance,
} from '../analysis/color';

// Colors are compared in CIELAB with lightness scaled down and chroma
// compressed, so that a shaded leaf is nearer to green than to gray.
const LIGHTNESS_SCALE = 0.8;
const CHROMA_COMPRESSION = {gain: 2, halfGainChroma: 35};
// The distance in that space at which two colors are half similar.
const HALF_SIMILARITY_SQUARED_DISTANCE = 12 ** 2;

const affinityPointsByHex = new Map();

function convertHexToPoint(hex) {
  const {l, a, b} = compressChroma(convertHexToLab(hex), CHROMA_COMPRESSION);
  return {l: l * LIGHTNESS_SCALE, a, b};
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

function computeSimilarity(point, affinityPoints) {
  const nearestPoint = affinityPoints[findNearestIndex(point, affinityPoints)];
  return (
    1 /
    (1 +
      getSquaredDistance(point, nearestPoint) /
        HALF_SIMILARITY_SQUARED_DISTANCE)
  );
}

/** Returns each swatch's similarity, 0 to 1, to the nearest color of `colorAffinity`. */
export function computeSwatchSimilarities(swatches, colorAffinity) {
  const affinityPoints = colorAffinity.map(getAffinityPoint);
  return swatches.map(({point}) => computeSimilarity(point, affinityPoints));
}

/** Returns how much of the palette, 0 to 1, the fragrance's colors cover. */
export function computeColorOverlap(swatches, colorAffinity) {
  return computeSwatchSimilarities(swatches, colorAffinity).reduce(
    (sum, similarity, index) => sum + similarity * swatches[index].weight,
    0,
  );
}
