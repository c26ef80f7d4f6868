import {MARKETS, SHOPS} from '../data/shops';

const DEFAULT_MARKET = MARKETS.Western;

/** Returns `{label, url}` for a search for the fragrance at one shop. */
export function createShopLink({name, house}, shopId) {
  const {label, searchUrl, categoryKeyword} = SHOPS[shopId];
  const productName = name.includes(house) ? name : `${house} ${name}`;
  const query = categoryKeyword
    ? `${productName} ${categoryKeyword}`
    : productName;
  // Shops index the straight apostrophe, which encodeURIComponent leaves unescaped.
  const encodedQuery = encodeURIComponent(query).replace(/%E2%80%99|'/g, '%27');
  return {label, url: searchUrl + encodedQuery};
}

/**
 * Returns the fragrance's links, preceded by one search in the user's market when that is another one.
 * `regionCode` is the device's ISO country code; null and unlisted codes count as the US.
 */
export function getShopLinks(fragrance, regionCode) {
  const userMarket =
    Object.values(MARKETS).find(market => market.regionCode === regionCode) ??
    DEFAULT_MARKET;
  if (userMarket === MARKETS[fragrance.region]) {
    return fragrance.shopLinks;
  }
  return [
    createShopLink(fragrance, userMarket.defaultShopId),
    ...fragrance.shopLinks,
  ];
}
