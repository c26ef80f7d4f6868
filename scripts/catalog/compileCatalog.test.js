import fragrances from '../../src/data/fragrances.json';
import lexicon from '../../src/data/notes.json';
import {compileCatalog} from './compileCatalog';
import {readSources} from './readSources';

function compileWithRecordChanges(changes) {
  const sources = readSources();
  const record = Object.assign(sources.records[0], changes);
  return compileCatalog(sources).fragrances.find(({id}) => id === record.id);
}

describe('generated files (run `npm run build:catalog` if these fail)', () => {
  test('fragrances.json is up to date', () => {
    expect(fragrances).toEqual(compileCatalog(readSources()).fragrances);
  });

  test('notes.json is up to date', () => {
    expect(lexicon).toEqual(compileCatalog(readSources()).lexicon);
  });
});

describe('derivation', () => {
  test('a vanilla base is warmer than a marine one', () => {
    const vanilla = compileWithRecordChanges({baseNotes: ['Vanilla']});
    const marine = compileWithRecordChanges({baseNotes: ['Sea notes']});
    expect(vanilla.vibeVector.warmth).toBeGreaterThan(marine.vibeVector.warmth);
  });

  test('the main family outweighs the second', () => {
    const citrus = compileWithRecordChanges({families: ['citrus', 'leather']});
    const leather = compileWithRecordChanges({families: ['leather', 'citrus']});
    expect(citrus.vibeVector.brightness).toBeGreaterThan(
      leather.vibeVector.brightness,
    );
  });

  test('the color of a record is its signature color', () => {
    const {colorAffinity} = compileWithRecordChanges({color: '#1B2A4E'});
    expect(colorAffinity[0]).toBe('#1B2A4E');
  });

  test('without a color, the signature color comes from a note of the main family', () => {
    const roseGroup = readSources().noteGroups.find(({id}) => id === 'rose');
    const {colorAffinity} = compileWithRecordChanges({
      color: undefined,
      families: ['floral', 'woody'],
      topNotes: ['Lemon'],
      heartNotes: ['Rose'],
      baseNotes: ['Oud'],
    });
    expect(colorAffinity[0]).toBe(roseGroup.colors[0]);
  });
});
