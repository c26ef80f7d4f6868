import {convertLabToHex, getSquaredDistance} from './color';
import {findCentroids, findNearestIndex} from './kMeans';
import {roundFraction} from './vibeVector';

export const PALETTE_SIZE = 5;
// Clustering follows area, so that the swatches reproduce the photo, and the
// subject just enough that a small garment gets a swatch of its own.
const SUBJECT_SHARE = 0.25;
// Swatches closer than this CIELAB distance look like one color.
const MIN_SWATCH_DISTANCE = 3;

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
  const points = weightedBins.map(({l, a, b, areaShare, weight}) => ({
    l,
    a,
    b,
    weight: SUBJECT_SHARE * weight + (1 - SUBJECT_SHARE) * areaShare,
  }));
  const colors = removeNearDuplicates(findCentroids(points, PALETTE_SIZE));
  const swatches = colors.map(color => ({color, weight: 0}));
  for (const bin of weightedBins) {
    swatches[findNearestIndex(bin, colors)].weight += bin.weight;
  }
  swatches.sort((first, second) => second.weight - first.weight);
  return {
    paletteHex: swatches.map(({color}) => convertLabToHex(color)),
    paletteWeights: swatches.map(({weight}) => roundFraction(weight)),
  };
}
