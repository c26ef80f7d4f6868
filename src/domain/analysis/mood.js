import {MOOD_VIBES} from '../../data/moodVibes';
import {MOOD_NAMES} from '../../data/taxonomy';
import {createVibeVector, roundFraction} from './vibeVector';

// Gray has a heat of -0.5. Daylight and wood make most photos a little warmer.
const MAX_COOL_HEAT = -0.54;
const MIN_WARM_HEAT = -0.3;
// How far a rematch moves the photo's vector toward the chosen mood.
const REMATCH_WEIGHT = 0.8;

const LABEL_SEPARATOR = ' & ';

export function getTemperature(heat) {
  if (heat >= MIN_WARM_HEAT) {
    return 'Warm';
  }
  return heat <= MAX_COOL_HEAT ? 'Cool' : 'Neutral';
}

export function formatMoodLabel(temperature, moodAxis) {
  return temperature + LABEL_SEPARATOR + MOOD_NAMES[moodAxis];
}

/** Returns `analysis` with `moodAxis` as its highest axis. The palette and its temperature stay. */
export function applyMood(analysis, moodAxis) {
  if (moodAxis === analysis.moodAxis) {
    return analysis;
  }
  const [temperature] = analysis.moodLabel.split(LABEL_SEPARATOR);
  return {
    ...analysis,
    features: createVibeVector(axis =>
      roundFraction(
        REMATCH_WEIGHT * MOOD_VIBES[moodAxis][axis] +
          (1 - REMATCH_WEIGHT) * analysis.features[axis],
      ),
    ),
    moodLabel: formatMoodLabel(temperature, moodAxis),
    moodAxis,
  };
}
