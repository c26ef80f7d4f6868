import fc from 'fast-check';
import {createSeededPhoto} from '../../../dev/profiles/createSeededPhoto';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {FRAGRANCES, getFragrance, listNotes} from '../../data/catalog';
import {NOTE_NAMES} from '../../data/notes';
import {AXES, REGIONS} from '../../data/taxonomy';
import {DEFAULT_PREFERENCES} from '../../domain/preferences';
import {PRICE_TIERS} from '../../domain/price';
import {
  rematchScan,
  selectPreferences,
  selectScanResults,
  setPreferences,
} from '../index';

const FRENCH_ONLY = {...DEFAULT_PREFERENCES, regions: ['French']};

const preferencesArbitrary = fc.record({
  priceTier: fc.constantFrom(null, ...PRICE_TIERS.map(tier => tier.id)),
  regions: fc.subarray(REGIONS),
  // Drawn from real pyramids, so that common notes are avoided often.
  avoidedNotes: fc.uniqueArray(
    fc.constantFrom(...FRAGRANCES.flatMap(listNotes)),
    {maxLength: 4},
  ),
});

function violatesPreferences(fragrance, {priceTier, regions, avoidedNotes}) {
  const ceilings = PRICE_TIERS.find(tier => tier.id === priceTier)?.ceilings;
  return (
    fragrance.priceMin > (ceilings?.[fragrance.currency] ?? Infinity) ||
    (regions.length > 0 && !regions.includes(fragrance.region)) ||
    listNotes(fragrance).some(note => avoidedNotes.includes(note))
  );
}

let app;

beforeEach(async () => {
  app = await launchStore();
});

test('a scan with default preferences reports none applied', async () => {
  const {scanId} = await app.scanPhoto();
  expect(app.select(selectScanResults, scanId).preferencesApplied).toBe(false);
});

test('a scan reports that preferences applied', async () => {
  app.dispatch(setPreferences(FRENCH_ONLY));
  const {scanId} = await app.scanPhoto();
  expect(app.select(selectScanResults, scanId).preferencesApplied).toBe(true);
});

test('preferences that leave fewer than five fragrances are refused', () => {
  app.dispatch(setPreferences({...FRENCH_ONLY, avoidedNotes: NOTE_NAMES}));
  expect(app.select(selectPreferences)).toEqual(DEFAULT_PREFERENCES);
});

test('changing preferences does not rank an old scan again', async () => {
  const {scanId} = await app.scanPhoto();
  const expected = app.select(selectScanResults, scanId);
  app.dispatch(setPreferences(FRENCH_ONLY));
  expect(app.select(selectScanResults, scanId)).toEqual(expected);
});

test('no scan or rematch result violates a preference', async () => {
  await app.purchasePro();
  await fc.assert(
    fc.asyncProperty(
      preferencesArbitrary,
      fc.nat(),
      fc.constantFrom(...AXES),
      async (preferences, photoSeed, moodAxis) => {
        app.dispatch(setPreferences(preferences));
        fc.pre(app.select(selectPreferences) === preferences);
        const {scanId} = await app.scanPhoto(createSeededPhoto(photoSeed));
        app.dispatch(rematchScan({scanId, moodAxis}));

        const {scan, matches} = app.select(selectScanResults, scanId);
        const allowedMatches = [...scan.matches, ...matches].filter(
          match =>
            !violatesPreferences(getFragrance(match.fragranceId), preferences),
        );
        expect(allowedMatches).toHaveLength(10);
      },
    ),
    {seed: 8, numRuns: 60},
  );
});
