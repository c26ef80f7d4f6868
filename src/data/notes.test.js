import {FRAGRANCES, listNotes} from './catalog';
import {getNote, NOTE_NAMES} from './notes';
import {AXES} from './taxonomy';

test('getNote joins a note with its group', () => {
  expect(getNote('Bourbon vanilla')).toEqual({
    name: 'Bourbon vanilla',
    description: expect.any(String),
    variantOf: 'Vanilla',
    group: 'vanilla',
    family: 'gourmand',
    vibe: Object.fromEntries(AXES.map(axis => [axis, expect.any(Number)])),
  });
});

test('getNote returns undefined for an unknown name', () => {
  expect(getNote('Vanille')).toBeUndefined();
});

test('the lexicon holds exactly the notes that the catalog uses', () => {
  const usedNames = FRAGRANCES.flatMap(listNotes);
  expect(new Set(NOTE_NAMES)).toEqual(new Set(usedNames));
});

test('every note has its own description', () => {
  const descriptions = NOTE_NAMES.map(name => getNote(name).description);
  expect(new Set(descriptions).size).toBe(NOTE_NAMES.length);
});

test('NOTE_NAMES sorts an accented letter with its base letter', () => {
  expect(NOTE_NAMES.indexOf('Açaí')).toBeLessThan(NOTE_NAMES.indexOf('Agave'));
});
