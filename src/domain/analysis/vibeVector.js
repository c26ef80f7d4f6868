import {AXES} from '../../data/taxonomy';

export function createVibeVector(getAxisValue) {
  return Object.fromEntries(AXES.map(axis => [axis, getAxisValue(axis)]));
}

/** Returns the six axes by descending value; ties keep the order of AXES. */
export function sortAxes(getAxisValue) {
  return [...AXES].sort(
    (first, second) => getAxisValue(second) - getAxisValue(first),
  );
}

/** Rounds a 0 to 1 value to the three decimals that a stored analysis keeps. */
export function roundFraction(value) {
  return Math.round(value * 1000) / 1000;
}

/** Returns 0 if either vector is all zeros. */
export function computeCosineSimilarity(first, second) {
  let dotProduct = 0;
  let firstSquaredNorm = 0;
  let secondSquaredNorm = 0;
  for (const axis of AXES) {
    const firstValue = first[axis];
    const secondValue = second[axis];
    dotProduct += firstValue * secondValue;
    firstSquaredNorm += firstValue * firstValue;
    secondSquaredNorm += secondValue * secondValue;
  }
  return dotProduct === 0
    ? 0
    : dotProduct / Math.sqrt(firstSquaredNorm * secondSquaredNorm);
}
