import {FRAGRANCES, getFragrance} from '../data/catalog';
import {createShopLink, getShopLinks} from './shopLinks';

const FRENCH_FRAGRANCE = getFragrance('sauvage-dior');

test.each([
  [
    'an ampersand',
    'Light Blue',
    'Dolce&Gabbana',
    'Dolce%26Gabbana%20Light%20Blue',
  ],
  ['an accent', 'Idôle', 'Lancôme', 'Lanc%C3%B4me%20Id%C3%B4le'],
  [
    'a curly apostrophe as a straight one',
    'J’adore',
    'Dior',
    'Dior%20J%27adore',
  ],
  [
    'the house once when the name has it',
    'Bleu de Chanel',
    'Chanel',
    'Bleu%20de%20Chanel',
  ],
])('createShopLink encodes %s', (_, name, house, expectedQuery) => {
  expect(createShopLink({name, house}, 'sephoraUs').url).toBe(
    `https://www.sephora.com/search?keyword=${expectedQuery}`,
  );
});

test('createShopLink adds the category at a general marketplace', () => {
  const {url} = createShopLink({name: 'Milk', house: 'Commodity'}, 'amazonUs');
  expect(url).toBe('https://www.amazon.com/s?k=Commodity%20Milk%20fragrance');
});

test('every catalog link is an https URL with no unencoded character', () => {
  const urls = FRAGRANCES.flatMap(({shopLinks}) =>
    shopLinks.map(({url}) => url),
  );
  expect(urls.filter(url => !/^https:\/\/[\w./?=%!-]+$/.test(url))).toEqual([]);
});

test('getShopLinks adds nothing in the market of the fragrance', () => {
  expect(getShopLinks(FRENCH_FRAGRANCE, 'FR')).toEqual(
    FRENCH_FRAGRANCE.shopLinks,
  );
});

test.each([
  ['US', 'Amazon.com'],
  ['DE', 'Amazon.de'],
  ['MX', 'Mercado Libre'],
  ['BR', 'Mercado Livre'],
  ['JP', 'Amazon.com'],
  [null, 'Amazon.com'],
])('getShopLinks for region code %s starts with %s', (regionCode, label) => {
  expect(getShopLinks(FRENCH_FRAGRANCE, regionCode)).toEqual([
    {label, url: expect.stringContaining('Dior%20Sauvage')},
    ...FRENCH_FRAGRANCE.shopLinks,
  ]);
});

test.each(['US', 'FR', 'DE', 'MX', 'BR'])(
  'getShopLinks repeats no label for region code %s',
  regionCode => {
    for (const fragrance of FRAGRANCES) {
      const labels = getShopLinks(fragrance, regionCode).map(
        ({label}) => label,
      );
      expect(labels).toEqual([...new Set(labels)]);
    }
  },
);
