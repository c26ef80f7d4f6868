import fc from 'fast-check';
import {FRAGRANCES, listNotes} from '../data/catalog';
import {NOTE_NAMES} from '../data/notes';
import {REGIONS} from '../data/taxonomy';
import {
  DEFAULT_PREFERENCES,
  filterByPreferences,
  hasActivePreferences,
  MIN_CANDIDATE_COUNT,
} from './preferences';
import {PRICE_TIERS} from './price';

function filterFragrances(changes, fragrances = FRAGRANCES) {
  return filterByPreferences(fragrances, {...DEFAULT_PREFERENCES, ...changes});
}

function createFragranceWithNote(noteName) {
  return {
    ...FRAGRANCES[0],
    topNotes: [],
    heartNotes: [noteName],
    baseNotes: [],
  };
}

test('the default preferences keep the whole catalog', () => {
  expect(filterFragrances({})).toEqual(FRAGRANCES);
});

test('the default preferences are inactive', () => {
  expect(hasActivePreferences(DEFAULT_PREFERENCES)).toBe(false);
});

test.each([
  {priceTier: 'budget'},
  {regions: ['French']},
  {avoidedNotes: ['Oud']},
])('%j is an active preference', changes => {
  expect(hasActivePreferences({...DEFAULT_PREFERENCES, ...changes})).toBe(true);
});

test('two regions keep the records of both', () => {
  expect(filterFragrances({regions: ['German', 'Mexican']})).toHaveLength(
    90 + 60,
  );
});

test.each(REGIONS)(
  'the budget tier leaves at least 5 %s candidates',
  region => {
    expect(
      filterFragrances({priceTier: 'budget', regions: [region]}).length,
    ).toBeGreaterThanOrEqual(MIN_CANDIDATE_COUNT);
  },
);

test.each([
  ['Vanilla', 'Vanilla'],
  ['Vanilla', 'Bourbon vanilla'],
  ['Rose', 'Damask rose'],
  ['Leather', 'Suede'],
  ['Citrus', 'Blood orange'],
  ['White flowers', 'Tuberose'],
])('avoiding %s excludes %s', (avoidedNote, noteName) => {
  const fragrances = [createFragranceWithNote(noteName)];
  expect(filterFragrances({avoidedNotes: [avoidedNote]}, fragrances)).toEqual(
    [],
  );
});

test.each([
  ['Rose', 'Rosemary'],
  ['Rose', 'Tuberose'],
  ['Orange', 'Orange blossom'],
  ['Lily', 'Lily of the valley'],
  ['Bourbon vanilla', 'Vanilla'],
])('avoiding %s keeps %s', (avoidedNote, noteName) => {
  const fragrances = [createFragranceWithNote(noteName)];
  expect(filterFragrances({avoidedNotes: [avoidedNote]}, fragrances)).toEqual(
    fragrances,
  );
});

test('a stored note that the lexicon lacks excludes nothing', () => {
  expect(filterFragrances({avoidedNotes: ['Removed note']})).toEqual(
    FRAGRANCES,
  );
});

test('no candidate violates a preference', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PRICE_TIERS),
      fc.subarray(REGIONS, {minLength: 1}),
      fc.subarray(NOTE_NAMES, {maxLength: 8}),
      ({id, ceilings}, regions, avoidedNotes) =>
        filterFragrances({priceTier: id, regions, avoidedNotes}).every(
          fragrance =>
            fragrance.priceMin <= ceilings[fragrance.currency] &&
            regions.includes(fragrance.region) &&
            listNotes(fragrance).every(
              noteName => !avoidedNotes.includes(noteName),
            ),
        ),
    ),
    {seed: 1},
  );
});
