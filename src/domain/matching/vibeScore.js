const SCORE_WEIGHTS = {mood: 0.6, color: 0.25, taste: 0.15};

/** Combines cosine similarity, color overlap and archetype bonus, each 0 to 1, into an integer from 0 to 100. */
export function computeVibeScore({mood, color, taste}) {
  const score = Math.round(
    100 *
      (SCORE_WEIGHTS.mood * mood +
        SCORE_WEIGHTS.color * color +
        SCORE_WEIGHTS.taste * taste),
  );
  return Math.min(Math.max(score, 0), 100);
}
