import {formatNumber} from './formatting';

const CURRENCY_SYMBOLS = {USD: '$', EUR: '€', MXN: 'MX$', BRL: 'R$'};

function createPriceTier(id, label, ceilings) {
  const [usd, eur, mxn, brl] = Object.entries(CURRENCY_SYMBOLS).map(
    ([currency, symbol]) => symbol + formatNumber(ceilings[currency]),
  );
  const description = `A bottle for up to ${usd}, ${eur}, ${mxn} or ${brl}`;
  return {id, label, description, ceilings};
}

/** Budget ceilings, as round amounts of similar value, so that no exchange rate is needed. */
export const PRICE_TIERS = [
  createPriceTier('budget', 'Budget', {USD: 50, EUR: 45, MXN: 900, BRL: 250}),
  createPriceTier('midRange', 'Mid-range', {
    USD: 100,
    EUR: 90,
    MXN: 1800,
    BRL: 500,
  }),
  createPriceTier('premium', 'Premium', {
    USD: 175,
    EUR: 160,
    MXN: 3200,
    BRL: 900,
  }),
];

/** Returns the typical range in the fragrance's own currency, such as "€85–150". */
export function formatPriceRange({priceMin, priceMax, currency}) {
  const symbol = CURRENCY_SYMBOLS[currency];
  return `${symbol}${formatNumber(priceMin)}–${formatNumber(priceMax)}`;
}

/** A fragrance fits when its smallest bottle does. A null `priceTierId` sets no ceiling. */
export function isWithinPriceTier({priceMin, currency}, priceTierId) {
  const priceTier = PRICE_TIERS.find(({id}) => id === priceTierId);
  return !priceTier || priceMin <= priceTier.ceilings[currency];
}
