import {convertRgbToLab} from './color';

const SAMPLES_PER_SIDE = 72;
const LEVELS_PER_CHANNEL = 16;
const MIN_OPAQUE_ALPHA = 128;

// Where a subject usually is, in fractions of the width and height. It is below
// the middle so that a portrait's torso counts for more than its face.
const CENTER = {x: 0.5, y: 0.6, deviationX: 0.16, deviationY: 0.24};
// The left and right strips of this width sample the background.
const EDGE_WIDTH = 0.14;

const LEVEL_SIZE = 256 / LEVELS_PER_CHANNEL;

function createGridLines(pixelCount, center, deviation) {
  const lineCount = Math.min(pixelCount, SAMPLES_PER_SIDE);
  return Array.from({length: lineCount}, (_, lineIndex) => {
    const position = (lineIndex + 0.5) / lineCount;
    return {
      pixelIndex: Math.floor(position * pixelCount),
      centerWeight: Math.exp(-0.5 * ((position - center) / deviation) ** 2),
      edgeWeight: Math.min(position, 1 - position) < EDGE_WIDTH ? 1 : 0,
    };
  });
}

function accumulateSamples({width, height, pixels}) {
  const columns = createGridLines(width, CENTER.x, CENTER.deviationX);
  const rows = createGridLines(height, CENTER.y, CENTER.deviationY);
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
        sums = {red: 0, green: 0, blue: 0, count: 0, center: 0, edge: 0};
        sumsByKey.set(key, sums);
      }
      sums.red += red;
      sums.green += green;
      sums.blue += blue;
      sums.count += 1;
      sums.center += row.centerWeight * column.centerWeight;
      sums.edge += column.edgeWeight;
    }
  }
  return Array.from(sumsByKey.values());
}

/**
 * Groups a grid of opaque pixels into bins of similar color. Each bin has its
 * mean CIELAB color and its share of the whole image, of the center and of the
 * side edges. An image with no opaque pixels has no bins.
 */
export function buildHistogram(image) {
  const binSums = accumulateSamples(image);
  const getTotal = field => binSums.reduce((sum, sums) => sum + sums[field], 0);
  const sampleCount = getTotal('count');
  const centerTotal = getTotal('center');
  const edgeTotal = getTotal('edge');
  return binSums.map(({red, green, blue, count, center, edge}) => {
    const {l, a, b} = convertRgbToLab(red / count, green / count, blue / count);
    return {
      l,
      a,
      b,
      areaShare: count / sampleCount,
      centerShare: center / centerTotal,
      // The edges of a cut-out are transparent.
      edgeShare: edgeTotal === 0 ? 0 : edge / edgeTotal,
    };
  });
}
