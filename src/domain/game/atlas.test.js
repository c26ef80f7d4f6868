import {computeAtlasProgress} from './atlas';

const PROGRESS = computeAtlasProgress(
  [
    {id: 'first', region: 'French', families: ['floral', 'woody']},
    {id: 'second', region: 'French', families: ['woody']},
    {id: 'third', region: 'German', families: ['citrus']},
  ],
  {first: {}, unknown: {}},
);

test('the total leaves out ids that the catalog lacks', () => {
  expect(PROGRESS.total).toEqual({collectedCount: 1, totalCount: 3});
});

test('a region counts only its fragrances', () => {
  expect(PROGRESS.regions.French).toEqual({collectedCount: 1, totalCount: 2});
});

test('a fragrance counts only in its main family', () => {
  expect(PROGRESS.families.woody).toEqual({collectedCount: 0, totalCount: 1});
});
