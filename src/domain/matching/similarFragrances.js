import {listNotes} from '../../data/catalog';
import {computeCosineSimilarity} from '../analysis/vibeVector';

const SIMILARITY_WEIGHTS = {vibe: 0.4, families: 0.3, notes: 0.3};
const MIN_SIMILARITY = 0.65;

function computeDiceCoefficient(first, second) {
  const sharedCount = first.filter(item => second.includes(item)).length;
  return (2 * sharedCount) / (first.length + second.length);
}

function computeSimilarity(first, second) {
  return (
    SIMILARITY_WEIGHTS.vibe *
      computeCosineSimilarity(first.vibeVector, second.vibeVector) +
    SIMILARITY_WEIGHTS.families *
      computeDiceCoefficient(first.families, second.families) +
    SIMILARITY_WEIGHTS.notes *
      computeDiceCoefficient(listNotes(first), listNotes(second))
  );
}

/** Returns up to `count` candidates that resemble `fragrance`, closest first; none if none does. */
export function findSimilarFragrances(fragrance, candidates, count) {
  return candidates
    .filter(
      ({id, families}) =>
        id !== fragrance.id && families.includes(fragrance.families[0]),
    )
    .map(candidate => ({
      candidate,
      similarity: computeSimilarity(fragrance, candidate),
    }))
    .filter(({similarity}) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, count)
    .map(({candidate}) => candidate);
}
