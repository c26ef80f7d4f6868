import {getSquaredDistance} from './color';

const RESTART_COUNT = 8;
// Every restart gets a few iterations, and only the best one is refined.
const TRIAL_ITERATION_COUNT = 2;
const FINAL_ITERATION_COUNT = 8;
// A mean can be a blend that no pixel has, so each centroid ends at a median.
const MEDIAN_ITERATION_COUNT = 5;
const MEDIAN_SMOOTHING = 4;
const RANDOM_SEED = 20040;

/** The Park-Miller generator; Math.random cannot be seeded. */
function createRandom(seed) {
  const modulus = 2147483647;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

function sampleIndex(weights, getRandom) {
  let remainder = getRandom() * weights.reduce((sum, weight) => sum + weight);
  let index = 0;
  while (index < weights.length - 1 && remainder >= weights[index]) {
    remainder -= weights[index];
    index++;
  }
  return index;
}

/** k-means++: a point's chance grows with its distance from the centroids so far. */
function seedCentroids(points, clusterCount, getRandom) {
  const weights = points.map(point => point.weight);
  const centroids = [points[sampleIndex(weights, getRandom)]];
  let costs = points.map(() => Infinity);
  while (centroids.length < clusterCount) {
    const newest = centroids[centroids.length - 1];
    costs = costs.map((cost, index) =>
      Math.min(
        cost,
        weights[index] * getSquaredDistance(points[index], newest),
      ),
    );
    centroids.push(points[sampleIndex(costs, getRandom)]);
  }
  return centroids;
}

export function findNearestIndex(color, candidates) {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < candidates.length; index++) {
    const distance = getSquaredDistance(color, candidates[index]);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

function getMeanWeight(point) {
  return point.weight;
}

/** Weiszfeld's weight, which moves a centroid toward its cluster's geometric median. */
function getMedianWeight(point, centroid) {
  return (
    point.weight /
    Math.sqrt(getSquaredDistance(point, centroid) + MEDIAN_SMOOTHING ** 2)
  );
}

function updateCentroids(points, centroids, getWeight) {
  const clusterSums = centroids.map(() => ({l: 0, a: 0, b: 0, weight: 0}));
  for (const point of points) {
    const clusterIndex = findNearestIndex(point, centroids);
    const sums = clusterSums[clusterIndex];
    const weight = getWeight(point, centroids[clusterIndex]);
    sums.l += weight * point.l;
    sums.a += weight * point.a;
    sums.b += weight * point.b;
    sums.weight += weight;
  }
  return clusterSums
    .filter(({weight}) => weight > 0)
    .map(({l, a, b, weight}) => ({
      l: l / weight,
      a: a / weight,
      b: b / weight,
      weight,
    }));
}

function refineCentroids(
  points,
  initialCentroids,
  iterationCount,
  getWeight = getMeanWeight,
) {
  let centroids = initialCentroids;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    centroids = updateCentroids(points, centroids, getWeight);
  }
  return centroids;
}

/** The squared error is a constant minus this sum, so it needs no pass over the points. */
function computeExplainedSquares(centroids) {
  return centroids.reduce(
    (sum, {l, a, b, weight}) => sum + weight * (l * l + a * a + b * b),
    0,
  );
}

/** Deterministic weighted k-means over `{l, a, b, weight}`. Returns at most `clusterCount` centroids. */
export function findCentroids(points, clusterCount) {
  if (points.length <= clusterCount) {
    return points;
  }
  const getRandom = createRandom(RANDOM_SEED);
  const trials = Array.from({length: RESTART_COUNT}, () =>
    refineCentroids(
      points,
      seedCentroids(points, clusterCount, getRandom),
      TRIAL_ITERATION_COUNT,
    ),
  );
  const scores = trials.map(computeExplainedSquares);
  const bestTrial = trials[scores.indexOf(Math.max(...scores))];
  const means = refineCentroids(points, bestTrial, FINAL_ITERATION_COUNT);
  return refineCentroids(
    points,
    means,
    MEDIAN_ITERATION_COUNT,
    getMedianWeight,
  );
}
