import {FRAGRANCES, getFragrance} from '../data/catalog';
import {NOTE_NAMES} from '../data/notes';
import {searchFragrances, searchNotes} from './search';

function searchNames(query) {
  return searchFragrances(FRAGRANCES, query).map(({name}) => name);
}

test.each([
  ['SAUVAGE', 'Sauvage'],
  ['  black   opium ', 'Black Opium'],
  ['opium black', 'Black Opium'],
  ['shali', 'Shalimar'],
  ['bomb', 'Flowerbomb'],
  ['terre d hermes', 'Terre d’Hermès'],
  ["terre d'hermès", 'Terre d’Hermès'],
  ['dhermes terre', 'Terre d’Hermès'],
  ['jadore', 'J’adore'],
  ['dolce and gabbana', 'Light Blue'],
  ['dolce & gabbana', 'Light Blue'],
  ['dolce an', 'Light Blue'],
  ['d&g', 'Light Blue'],
  ['no 5', 'N°5'],
  ['chanel no. 5', 'N°5'],
  ['no5', 'N°5'],
  ['N°5', 'N°5'],
  ['Nº 5', 'N°5'],
  ['ysl libre', 'Libre'],
  ['maurer', 'Tosca'],
  ['maeurer', 'Tosca'],
  ['Mäurer', 'Tosca'],
  ['boß bottled', 'Boss Bottled'],
  ['boticario malbec', 'Malbec'],
])('the query "%s" finds %s', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

test('every fragrance is found by its house and name', () => {
  for (const fragrance of FRAGRANCES) {
    expect(
      searchFragrances([fragrance], `${fragrance.house} ${fragrance.name}`),
    ).toEqual([fragrance]);
  }
});

test('every word of the query must match', () => {
  expect(searchNames('chanel sauvage')).toEqual([]);
});

test('a short term does not match inside a word', () => {
  expect(searchNames('oud')).not.toContain('Cloud');
});

test('an exact name precedes a prefix, which precedes other matches', () => {
  expect(searchNames('sauvage')).toEqual([
    'Sauvage',
    'Sauvage Elixir',
    'Eau Sauvage',
  ]);
});

test('only the given fragrances are searched', () => {
  const fragrances = [getFragrance('sauvage-dior')];
  expect(searchFragrances(fragrances, 'dior')).toEqual(fragrances);
});

test.each(['', '   '])(
  'the blank query "%s" returns every fragrance',
  query => {
    expect(searchFragrances(FRAGRANCES, query)).toBe(FRAGRANCES);
  },
);

test.each(['.*', '(', '[', '\\', '香水', '🌹'])(
  'the query "%s" finds nothing',
  query => {
    expect(searchNames(query)).toEqual([]);
  },
);

test('searchNotes lists the exact note first', () => {
  expect(searchNotes('rose')[0]).toBe('Rose');
});

test('searchNotes matches a later word of a name', () => {
  expect(searchNotes('van')).toContain('Bourbon vanilla');
});

test('searchNotes ignores accents', () => {
  expect(searchNotes('acai')).toEqual(['Açaí']);
});

test('searchNotes returns every note for a blank query', () => {
  expect(searchNotes('')).toEqual(NOTE_NAMES);
});

test('a fragrance is found by one of its notes together with its house', () => {
  expect(searchNames('diptyque fig leaf')).toContain('Philosykos');
});
