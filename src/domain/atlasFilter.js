import {FAMILIES, REGIONS} from '../data/taxonomy';
import {searchFragrances} from './search';

/** A null `region` or `family` allows all of them. */
export const DEFAULT_ATLAS_FILTER = {
  region: null,
  family: null,
  isCollectedOnly: false,
  query: '',
};

/** Orders by region, then by main family. */
function sortByGroup(fragrances) {
  const groups = Array.from(
    {length: REGIONS.length * FAMILIES.length},
    () => [],
  );
  for (const fragrance of fragrances) {
    const groupIndex =
      REGIONS.indexOf(fragrance.region) * FAMILIES.length +
      FAMILIES.indexOf(fragrance.families[0]);
    groups[groupIndex].push(fragrance);
  }
  return groups.flat();
}

/** Returns the tiles' order: collected fragrances newest first, then the others by group. */
export function sortAtlas(fragrances, collection) {
  const collected = fragrances
    .filter(({id}) => collection[id])
    .sort(
      (first, second) =>
        collection[second.id].collectedAt - collection[first.id].collectedAt,
    );
  const locked = sortByGroup(fragrances.filter(({id}) => !collection[id]));
  return {collected, locked};
}

/**
 * Returns the tiles of a `sortAtlas` result to show, and the progress of the region and
 * family. A query finds only collected fragrances, so that it cannot disclose a locked name.
 */
export function filterAtlas(atlas, {region, family, isCollectedOnly, query}) {
  const isInGroup = fragrance =>
    (region === null || fragrance.region === region) &&
    (family === null || fragrance.families[0] === family);
  const collected = atlas.collected.filter(isInGroup);
  const locked = atlas.locked.filter(isInGroup);
  const areLockedShown = !isCollectedOnly && query.trim() === '';

  return {
    shownFragrances: searchFragrances(collected, query).concat(
      areLockedShown ? locked : [],
    ),
    groupName: [region, family].filter(Boolean).join(' '),
    collectedCount: collected.length,
    totalCount: collected.length + locked.length,
  };
}
