import {convertRgbToLab, MIN_OPAQUE_ALPHA} from './color';

const SAMPLES_PER_SIDE = 96;
const LEVELS_PER_CHANNEL = 16;

// Gaussian windows, in fractions of the width and height. The center is below
// the middle, where a portrait has its torso.
const COLUMN_WINDOWS = {
  center: {mean: 0.5, deviation: 0.14},
  head: {mean: 0.5, deviation: 0.1},
};
const ROW_WINDOWS = {
  center: {mean: 0.62, deviation: 0.2},
  head: {mean: 0.22, deviation: 0.09},
};
// The left and right strips of this width sample the background.
const EDGE_WIDTH = 0.16;

const LEVEL_SIZE = 256 / LEVELS_PER_CHANNEL;

function getWindowWeight(position, {mean, deviation}) {
  return Math.exp(-0.5 * ((position - mean) / deviation) ** 2);
}

function createGridLines(pixelCount, windows) {
  const lineCount = Math.min(pixelCount, SAMPLES_PER_SIDE);
  return Array.from({length: lineCount}, (_, lineIndex) => {
    const position = (lineIndex + 0.5) / lineCount;
    return {
      pixelIndex: Math.floor(position * pixelCount),
      centerWeight: getWindowWeight(position, windows.center),
      headWeight: getWindowWeight(position, windows.head),
      edgeWeight: Math.min(position, 1 - position) < EDGE_WIDTH ? 1 : 0,
    };
  });
}

function accumulateSamples({width, height, pixels}) {
  const columns = createGridLines(width, COLUMN_WINDOWS);
  const rows = createGridLines(height, ROW_WINDOWS);
  const sumsByKey = new Map();
  for (const row of rows) {
    for (const column of columns) {
      const offset = (row.pixelIndex * width + column.pixelIndex) * 4;
      if (pixels[offset + 3] < MIN_OPAQUE_ALPHA) {
        continue;
      }
      const red = pixels[offset];
      const green = pixels[offset + 1];
      const blue = pixels[offset + 2];
      const key =
        (red - (red % LEVEL_SIZE)) * 0x10000 +
        (green - (green % LEVEL_SIZE)) * 0x100 +
        (blue - (blue % LEVEL_SIZE));
      let sums = sumsByKey.get(key);
      if (!sums) {
        sums = {
          red: 0,
          green: 0,
          blue: 0,
          count: 0,
          center: 0,
          head: 0,
          edge: 0,
        };
        sumsByKey.set(key, sums);
      }
      sums.red += red;
      sums.green += green;
      sums.blue += blue;
      sums.count += 1;
      sums.center += row.centerWeight * column.centerWeight;
      sums.head += row.headWeight * column.headWeight;
      sums.edge += column.edgeWeight;
    }
  }
  return Array.from(sumsByKey.values());
}

/**
 * Groups a grid of opaque pixels into bins of similar color. Each bin has its
 * mean CIELAB color and its share of the whole image, the center, the head area
 * and the side edges. An image with no opaque pixels has no bins.
 */
export function buildHistogram(image) {
  const binSums = accumulateSamples(image);
  const getTotal = field => binSums.reduce((sum, sums) => sum + sums[field], 0);
  const sampleCount = getTotal('count');
  const centerTotal = getTotal('center');
  const headTotal = getTotal('head');
  const edgeTotal = getTotal('edge');
  return binSums.map(({red, green, blue, count, center, head, edge}) => {
    const {l, a, b} = convertRgbToLab(red / count, green / count, blue / count);
    return {
      l,
      a,
      b,
      areaShare: count / sampleCount,
      centerShare: center / centerTotal,
      headShare: head / headTotal,
      // The edges of a cut-out are transparent.
      edgeShare: edgeTotal === 0 ? 0 : edge / edgeTotal,
    };
  });
}
