import {FAMILY_PROFILES} from '../../catalog/familyProfiles';
import {deriveColorAffinities} from './deriveColors';

const {palettes} = FAMILY_PROFILES.woody;

function deriveWoodyAffinities(noteColorLists) {
  return deriveColorAffinities(
    noteColorLists.map((_, index) => ({
      id: `record-${index}`,
      families: ['woody'],
    })),
    noteColorLists.map(colors => [{family: 'woody', colors}]),
  );
}

test('deriveColorAffinities uses every palette of a family before it repeats one', () => {
  const affinities = deriveWoodyAffinities(
    palettes.map(() => ['#C49461', '#8B6B4A']),
  );
  expect([...affinities.values()].map(colors => colors.slice(2))).toEqual(
    palettes,
  );
});

test('deriveColorAffinities gives a dark palette to the record with dark notes', () => {
  const affinities = deriveWoodyAffinities([
    ['#D4AC7B', '#D9C7A9'],
    ['#7A4B2F', '#1C1512'],
  ]);
  expect(affinities.get('record-1').slice(2)).toEqual(palettes[0]);
});
