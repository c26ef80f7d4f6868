import {
  compressChroma,
  convertLabToHex,
  expandChroma,
  getSquaredDistance,
} from './color';
import {computeMemberships, findCentroids} from './kMeans';
import {roundFraction} from './vibeVector';

export const PALETTE_SIZE = 5;
// Clustering follows area, so that the swatches reproduce the photo, and the
// subject just enough that a small garment gets a swatch of its own.
const SUBJECT_SHARE = 0.25;
// Swatches closer than this distance look like one color.
const MIN_SWATCH_DISTANCE = 1.5;
const CHROMA_COMPRESSION = {gain: 1.4, halfGainChroma: 80};

function removeNearDuplicates(colors) {
  return colors.filter((color, index) =>
    colors
      .slice(0, index)
      .every(
        other => getSquaredDistance(color, other) >= MIN_SWATCH_DISTANCE ** 2,
      ),
  );
}

/** Returns up to 5 colors with their shares of the subject, largest first. */
export function extractPalette(weightedBins) {
  const points = weightedBins.map(bin => {
    const {l, a, b} = compressChroma(bin, CHROMA_COMPRESSION);
    const weight =
      SUBJECT_SHARE * bin.weight + (1 - SUBJECT_SHARE) * bin.areaShare;
    return {l, a, b, weight};
  });
  const centroids = removeNearDuplicates(findCentroids(points, PALETTE_SIZE));
  const swatches = centroids.map(centroid => ({
    hex: convertLabToHex(expandChroma(centroid, CHROMA_COMPRESSION)),
    weight: 0,
  }));
  points.forEach((point, binIndex) => {
    computeMemberships(point, centroids).forEach((membership, index) => {
      swatches[index].weight += membership * weightedBins[binIndex].weight;
    });
  });
  swatches.sort((first, second) => second.weight - first.weight);
  return {
    paletteHex: swatches.map(({hex}) => hex),
    paletteWeights: swatches.map(({weight}) => roundFraction(weight)),
  };
}
