import {
  BLEND_WEIGHTS,
  FAMILY_PROFILES,
  FAMILY_RANK_WEIGHTS,
  SEASON_OFFSETS,
  TIER_WEIGHTS,
} from '../../catalog/familyProfiles';
import {AXES} from '../../src/data/taxonomy';

const VECTOR_DECIMAL_COUNT = 3;

function mapAxes(getValue) {
  return Object.fromEntries(AXES.map(axis => [axis, getValue(axis)]));
}

function averageVibes(entries) {
  const totalWeight = entries.reduce((sum, {weight}) => sum + weight, 0);
  return mapAxes(
    axis =>
      entries.reduce(
        (sum, {vibe, weight}) => sum + weight * (vibe[axis] ?? 0),
        0,
      ) / totalWeight,
  );
}

/** Returns the record's note groups, each with its `weight` in the scent, the heaviest first. */
export function weighNoteGroups(record, groupsByNoteName) {
  const weightsByGroup = new Map();
  for (const [tier, tierWeight] of Object.entries(TIER_WEIGHTS)) {
    for (const noteName of record[tier]) {
      const group = groupsByNoteName.get(noteName);
      const weight = (group.strength * tierWeight) / record[tier].length;
      weightsByGroup.set(group, (weightsByGroup.get(group) ?? 0) + weight);
    }
  }
  return [...weightsByGroup]
    .map(([group, weight]) => ({...group, weight}))
    .sort((first, second) => second.weight - first.weight);
}

/** Returns the unscaled vector; `rescaleVectors` brings it into 0 to 1. */
export function deriveVibeVector({families, season}, noteGroups) {
  const familyVibe = averageVibes(
    families.map((family, rank) => ({
      vibe: FAMILY_PROFILES[family].vibe,
      weight: FAMILY_RANK_WEIGHTS[rank],
    })),
  );
  const blend = averageVibes([
    {vibe: familyVibe, weight: BLEND_WEIGHTS.families},
    {vibe: averageVibes(noteGroups), weight: BLEND_WEIGHTS.notes},
  ]);
  const seasonOffset = averageVibes(
    season.map(seasonName => ({vibe: SEASON_OFFSETS[seasonName], weight: 1})),
  );
  return mapAxes(axis => blend[axis] + seasonOffset[axis]);
}

/** Stretches each axis linearly, so that it spans 0 to 1 across `vectors`. */
export function rescaleVectors(vectors) {
  const values = mapAxes(axis => vectors.map(vector => vector[axis]));
  const minimums = mapAxes(axis => Math.min(...values[axis]));
  const ranges = mapAxes(axis => Math.max(...values[axis]) - minimums[axis]);
  return vectors.map(vector =>
    mapAxes(axis => {
      const value = (vector[axis] - minimums[axis]) / ranges[axis];
      return Number(value.toFixed(VECTOR_DECIMAL_COUNT));
    }),
  );
}
