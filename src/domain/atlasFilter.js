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

/**
 * Returns the tiles to show, collected ones first and newest first, and the
 * progress of the region and family. A query finds only collected fragrances,
 * so that it cannot disclose a locked name.
 */
export function filterAtlas(
  fragrances,
  collection,
  {region, family, isCollectedOnly, query},
) {
  const group = fragrances.filter(
    fragrance =>
      (region === null || fragrance.region === region) &&
      (family === null || fragrance.families[0] === family),
  );
  const hasQuery = query.trim() !== '';
  const collected = group
    .filter(({id}) => collection[id])
    .sort(
      (first, second) =>
        collection[second.id].collectedAt - collection[first.id].collectedAt,
    );
  const locked =
    isCollectedOnly || hasQuery ? [] : group.filter(({id}) => !collection[id]);

  return {
    shownFragrances: [
      ...searchFragrances(collected, query),
      ...sortByGroup(locked),
    ],
    groupName: [region, family].filter(Boolean).join(' '),
    collectedCount: collected.length,
    totalCount: group.length,
  };
}
