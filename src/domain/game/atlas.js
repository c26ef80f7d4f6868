import {FAMILIES, REGIONS} from '../../data/taxonomy';

function createCounter() {
  return {collectedCount: 0, totalCount: 0};
}

function createCounters(groupNames) {
  return Object.fromEntries(groupNames.map(name => [name, createCounter()]));
}

function incrementCounter(counter, isCollected) {
  counter.totalCount += 1;
  counter.collectedCount += isCollected ? 1 : 0;
}

/** Counts a fragrance in its main family only, so that the families add up to the total. */
export function computeAtlasProgress(fragrances, collection) {
  const total = createCounter();
  const regions = createCounters(REGIONS);
  const families = createCounters(FAMILIES);
  for (const fragrance of fragrances) {
    const isCollected = fragrance.id in collection;
    incrementCounter(total, isCollected);
    incrementCounter(regions[fragrance.region], isCollected);
    incrementCounter(families[fragrance.families[0]], isCollected);
  }
  return {total, regions, families};
}
