import {createHash} from 'node:crypto';
import {FRAGRANCES} from '../../data/catalog';
import {pickDailyFragrance} from './dailyScent';

const DATE = '2027-06-07';
const INSTALL_ID = 'install';
const DIGEST = createHash('sha256')
  .update(DATE + INSTALL_ID)
  .digest('hex');
const HASHED_INDEX = parseInt(DIGEST.slice(0, 13), 16) % 578;

function pickFragrance(collectedFragrances) {
  return pickDailyFragrance({
    date: DATE,
    installId: INSTALL_ID,
    fragrances: FRAGRANCES,
    collection: Object.fromEntries(collectedFragrances.map(({id}) => [id, {}])),
  });
}

test('the pick is hash(date + installId) mod 578', () => {
  expect(pickFragrance([])).toBe(FRAGRANCES[HASHED_INDEX]);
});

test('the pick moves forward past a collected fragrance', () => {
  expect(pickFragrance([FRAGRANCES[HASHED_INDEX]])).toBe(
    FRAGRANCES[HASHED_INDEX + 1],
  );
});

test('the pick wraps around the end of the catalog', () => {
  expect(pickFragrance(FRAGRANCES.slice(HASHED_INDEX))).toBe(FRAGRANCES[0]);
});

test('a full collection gives the hashed fragrance', () => {
  expect(pickFragrance(FRAGRANCES)).toBe(FRAGRANCES[HASHED_INDEX]);
});
