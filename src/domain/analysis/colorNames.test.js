import {getColorName} from './colorNames';

test.each([
  ['#000000', 'jet black'],
  ['#FFFFFF', 'crisp white'],
  ['#808080', 'stone gray'],
  ['#FF0000', 'scarlet'],
  ['#CC5500', 'burnt orange'],
  ['#1F2F4F', 'navy'],
  ['#008080', 'teal'],
  ['#722030', 'burgundy'],
])('getColorName names %s %s', (hex, expectedName) => {
  expect(getColorName(hex)).toBe(expectedName);
});

test('getColorName gives every pure gray a neutral name', () => {
  for (let level = 0; level < 256; level++) {
    const hex = `#${level.toString(16).padStart(2, '0').repeat(3)}`;
    expect(getColorName(hex)).toMatch(/black|charcoal|graphite|gray|white/);
  }
});
