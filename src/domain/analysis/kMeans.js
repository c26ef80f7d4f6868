import {findNearestIndex, getSquaredDistance} from './color';

const ITERATIONS_PER_SPLIT = 4;
const MEDIAN_ITERATION_COUNT = 10;
// Added to a squared distance, so that a point on a centroid has a finite weight.
const MEMBERSHIP_SMOOTHING = 1;
const MEDIAN_SMOOTHING = 25;
// Smaller memberships are skipped, for speed.
const MIN_MEMBERSHIP = 0.02;

const CHANNELS = ['l', 'a', 'b'];

/** Returns a point's fuzzy share of each cluster, so that noise cannot flip it between two. */
export function computeMemberships(point, centroids) {
  const memberships = [];
  let total = 0;
  for (let index = 0; index < centroids.length; index++) {
    const distance =
      getSquaredDistance(point, centroids[index]) + MEMBERSHIP_SMOOTHING;
    memberships[index] = 1 / (distance * distance * distance);
    total += memberships[index];
  }
  for (let index = 0; index < centroids.length; index++) {
    memberships[index] /= total;
  }
  return memberships;
}

function createClusterSums(centroids) {
  return centroids.map(() => ({l: 0, a: 0, b: 0, weight: 0}));
}

function addPoint(sums, point, weight) {
  sums.l += weight * point.l;
  sums.a += weight * point.a;
  sums.b += weight * point.b;
  sums.weight += weight;
}

function computeCentroids(clusterSums) {
  return clusterSums
    .filter(({weight}) => weight > 0)
    .map(({l, a, b, weight}) => ({
      l: l / weight,
      a: a / weight,
      b: b / weight,
    }));
}

function moveToMeans(points, centroids) {
  const clusterSums = createClusterSums(centroids);
  for (const point of points) {
    addPoint(
      clusterSums[findNearestIndex(point, centroids)],
      point,
      point.weight,
    );
  }
  return computeCentroids(clusterSums);
}

/** One Weiszfeld step. A mean can be a blend that no pixel has; a geometric median stays among them. */
function moveTowardMedians(points, centroids) {
  const clusterSums = createClusterSums(centroids);
  for (const point of points) {
    const memberships = computeMemberships(point, centroids);
    for (let index = 0; index < centroids.length; index++) {
      if (memberships[index] >= MIN_MEMBERSHIP) {
        const distance = Math.sqrt(
          getSquaredDistance(point, centroids[index]) + MEDIAN_SMOOTHING,
        );
        addPoint(
          clusterSums[index],
          point,
          (point.weight * memberships[index]) / distance,
        );
      }
    }
  }
  return computeCentroids(clusterSums);
}

/** Splits along the cluster and channel with the largest squared error. */
function splitWidestCluster(points, centroids) {
  const errorSums = createClusterSums(centroids);
  for (const point of points) {
    const index = findNearestIndex(point, centroids);
    const {l, a, b} = centroids[index];
    const squaredErrors = {
      l: (point.l - l) ** 2,
      a: (point.a - a) ** 2,
      b: (point.b - b) ** 2,
    };
    addPoint(errorSums[index], squaredErrors, point.weight);
  }
  const [widest] = errorSums
    .flatMap((sums, index) =>
      CHANNELS.map(channel => ({index, channel, error: sums[channel]})),
    )
    .sort((first, second) => second.error - first.error);
  const parent = centroids[widest.index];
  const deviation = Math.sqrt(widest.error / errorSums[widest.index].weight);
  const children = [-deviation, deviation].map(offset => ({
    ...parent,
    [widest.channel]: parent[widest.channel] + offset,
  }));
  return [...centroids.filter(centroid => centroid !== parent), ...children];
}

/**
 * Weighted k-means over `{l, a, b, weight}`; returns at most `clusterCount`
 * centroids. Clusters grow by splitting, because random restarts reach
 * different optima for two encodings of one photo.
 */
export function findCentroids(points, clusterCount) {
  let centroids = moveToMeans(points, [points[0]]);
  for (let splitIndex = 1; splitIndex < clusterCount; splitIndex++) {
    centroids = splitWidestCluster(points, centroids);
    for (let iteration = 0; iteration < ITERATIONS_PER_SPLIT; iteration++) {
      centroids = moveToMeans(points, centroids);
    }
  }
  for (let iteration = 0; iteration < MEDIAN_ITERATION_COUNT; iteration++) {
    centroids = moveTowardMedians(points, centroids);
  }
  return centroids;
}
