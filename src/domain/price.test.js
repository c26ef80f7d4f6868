import {formatPriceRange, isWithinPriceTier, PRICE_TIERS} from './price';

test.each([
  ['USD', 60, 130, '$60–130'],
  ['EUR', 85, 150, '€85–150'],
  ['MXN', 700, 1300, 'MX$700–1,300'],
  ['BRL', 160, 220, 'R$160–220'],
])('formatPriceRange formats %s', (currency, priceMin, priceMax, expected) => {
  expect(formatPriceRange({currency, priceMin, priceMax})).toBe(expected);
});

describe.each([
  ['USD', 50],
  ['EUR', 45],
  ['MXN', 900],
  ['BRL', 250],
])('the budget tier in %s', (currency, ceiling) => {
  test('accepts a range that starts at its ceiling', () => {
    expect(isWithinPriceTier({currency, priceMin: ceiling}, 'budget')).toBe(
      true,
    );
  });

  test('rejects a range that starts above its ceiling', () => {
    expect(isWithinPriceTier({currency, priceMin: ceiling + 1}, 'budget')).toBe(
      false,
    );
  });
});

test('a higher tier also accepts cheap fragrances', () => {
  expect(isWithinPriceTier({currency: 'EUR', priceMin: 8}, 'premium')).toBe(
    true,
  );
});

test('a null tier accepts any price', () => {
  expect(isWithinPriceTier({currency: 'USD', priceMin: 900}, null)).toBe(true);
});

test('a tier description names its four ceilings', () => {
  expect(PRICE_TIERS[0].description).toBe(
    'A bottle for up to $50, €45, MX$900 or R$250',
  );
});
