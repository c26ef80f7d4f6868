import {MS_PER_DAY} from './calendar';
import {applyFailedCheck, createVerifiedEntitlement} from './entitlement';

const VERIFIED_AT = Date.parse('2027-06-07T12:00Z');
const SEVEN_DAYS_MS = 7 * MS_PER_DAY;
const PRO = createVerifiedEntitlement(
  {productId: 'pro', expiresAt: null},
  VERIFIED_AT,
);

test('a failed check keeps Pro for exactly 7 days', () => {
  expect(applyFailedCheck(PRO, VERIFIED_AT + SEVEN_DAYS_MS)).toBe(PRO);
});

test('a failed check ends Pro after 7 days', () => {
  expect(applyFailedCheck(PRO, VERIFIED_AT + SEVEN_DAYS_MS + 1).isPro).toBe(
    false,
  );
});

test('a clock set far back does not extend Pro', () => {
  expect(applyFailedCheck(PRO, VERIFIED_AT - 2 * SEVEN_DAYS_MS).isPro).toBe(
    false,
  );
});

test('Pro returns offline when a wrong clock is corrected', () => {
  const lapsed = applyFailedCheck(PRO, VERIFIED_AT + 2 * SEVEN_DAYS_MS);
  expect(applyFailedCheck(lapsed, VERIFIED_AT).isPro).toBe(true);
});

test('a failed check grants nothing to a free user', () => {
  const free = createVerifiedEntitlement(null, VERIFIED_AT);
  expect(applyFailedCheck(free, VERIFIED_AT).isPro).toBe(false);
});
