import {wcagContrast} from 'culori';
import {FRAGRANCES} from '../data/catalog';
import {DARK_COLORS, HERO_GRADIENT, LIGHT_COLORS} from './colors';
import {getBackdropGradient} from './liquidTones';

const MIN_CONTRAST = 4.5;

function findLowestContrast(foregrounds, backgrounds) {
  return Math.min(
    ...foregrounds.flatMap(foreground =>
      backgrounds.map(background => wcagContrast(foreground, background)),
    ),
  );
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (themeName, colors) => {
  const textColors = [
    colors.text,
    colors.textMuted,
    colors.primary,
    colors.accent,
    colors.danger,
  ];

  test('text is readable on every surface', () => {
    const surfaces = [
      colors.background,
      colors.surface,
      colors.surfaceMuted,
      colors.primaryTint,
    ];

    expect(findLowestContrast(textColors, surfaces)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test("text is readable on every fragrance's backdrop", () => {
    const backdrops = FRAGRANCES.flatMap(({colorAffinity}) =>
      getBackdropGradient(colorAffinity[0], themeName === 'dark'),
    );

    expect(findLowestContrast(textColors, backdrops)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test('text is readable on the hero gradient and the toast', () => {
    const foregrounds = [
      colors.onHero,
      colors.onHeroMuted,
      colors.heroHighlight,
    ];

    expect(
      findLowestContrast(foregrounds, [...HERO_GRADIENT, colors.toast]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
