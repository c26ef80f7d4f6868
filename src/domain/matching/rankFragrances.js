import {computeCosineSimilarity} from '../analysis/vibeVector';
import {computeArchetypeBonus} from './archetypeBonus';
import {computeColorOverlap, createSwatches} from './colorOverlap';
import {explainMatches} from './reasons';
import {computeVibeScore} from './vibeScore';

const DEFAULT_MATCH_COUNT = 5;

function compareCandidates(first, second) {
  return (
    second.vibeScore - first.vibeScore ||
    (first.fragrance.id < second.fragrance.id ? -1 : 1)
  );
}

/** Returns the best `count` matches among `fragrances`; equal scores are ordered by id. */
export function rankFragrances({
  analysis,
  taste,
  fragrances,
  count = DEFAULT_MATCH_COUNT,
}) {
  const swatches = createSwatches(analysis);
  const candidates = fragrances
    .map(fragrance => {
      const parts = {
        mood: computeCosineSimilarity(analysis.features, fragrance.vibeVector),
        color: computeColorOverlap(swatches, fragrance.colorAffinity),
        taste: computeArchetypeBonus(taste, fragrance),
      };
      return {fragrance, parts, vibeScore: computeVibeScore(parts)};
    })
    .sort(compareCandidates)
    .slice(0, count);
  const explanations = explainMatches(
    analysis,
    candidates.map(({fragrance}) => fragrance),
  );
  return candidates.map(({fragrance, parts, vibeScore}, index) => ({
    fragranceId: fragrance.id,
    rank: index + 1,
    vibeScore,
    parts: {
      mood: Math.round(100 * parts.mood),
      color: Math.round(100 * parts.color),
      taste: Math.round(100 * parts.taste),
    },
    ...explanations[index],
  }));
}
