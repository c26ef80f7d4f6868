import {readSources} from './readSources';
import {validateSources} from './validateSources';

let sources;

beforeEach(() => {
  sources = readSources();
});

test.each([
  [
    'an unknown note',
    {topNotes: ['Vanille']},
    'topNotes.0: "Vanille" is not in catalog/lexicon',
  ],
  ['a repeated note', {topNotes: ['Rose', 'Rose']}, 'topNotes: Duplicate item'],
  ['an empty tier', {heartNotes: []}, 'heartNotes'],
  [
    'a house without shops',
    {house: 'Acme'},
    '"Acme" is not in catalog/houseShops.json',
  ],
  ['a single family', {families: ['woody']}, 'families'],
  ['an unknown season', {season: ['fall']}, 'season'],
  [
    'an inverted price range',
    {priceMin: 90, priceMax: 40},
    'priceMin must be less than priceMax',
  ],
  ['a color that is not a hex code', {color: 'navy'}, 'color'],
  ['a misspelled field', {yaer: 2001}, 'yaer'],
])(
  'validateSources rejects a record with %s',
  (_, changes, expectedMessage) => {
    Object.assign(sources.records[0], changes);
    expect(() => validateSources(sources)).toThrow(expectedMessage);
  },
);

test('validateSources rejects a duplicate id', () => {
  sources.records[1].id = sources.records[0].id;
  expect(() => validateSources(sources)).toThrow('Duplicate id');
});

test('validateSources rejects a duplicate name and house', () => {
  sources.records.push({...sources.records[0], id: 'another-id'});
  expect(() => validateSources(sources)).toThrow('Duplicate name and house');
});

test('validateSources rejects a note in two groups', () => {
  sources.noteGroups[1].notes.push(sources.noteGroups[0].notes[0]);
  expect(() => validateSources(sources)).toThrow('Duplicate note');
});

test('validateSources rejects notes that are variants of each other', () => {
  const [firstNote, secondNote] = sources.noteGroups.flatMap(
    group => group.notes,
  );
  firstNote.variantOf = secondNote.name;
  secondNote.variantOf = firstNote.name;
  expect(() => validateSources(sources)).toThrow('variantOf forms a cycle');
});

test('validateSources rejects a house with one shop', () => {
  sources.shopIdsByHouse.Dior = ['sephoraFr'];
  expect(() => validateSources(sources)).toThrow('Dior.shopIds');
});
