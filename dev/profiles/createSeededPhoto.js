import {formatHex} from 'culori';
import {hashToInteger} from '../../src/domain/game/hash';
import {createSyntheticPhoto} from '../fakes/syntheticPhotos';

const STRIPE_COUNT = 5;
const HUE_SPREAD_DEGREES = 70;

/** Returns a photo of related hues. The same `seed` gives the same photo. */
export function createSeededPhoto(seed) {
  const getFraction = name => (hashToInteger(`${seed}:${name}`) % 1000) / 1000;
  const baseHue = 360 * getFraction('hue');
  const saturation = 0.9 * getFraction('saturation');
  const baseLightness = 0.08 + 0.5 * getFraction('lightness');
  return createSyntheticPhoto(
    Array.from({length: STRIPE_COUNT}, (_, index) =>
      formatHex({
        mode: 'hsl',
        h: baseHue + HUE_SPREAD_DEGREES * getFraction(index),
        s: saturation,
        l: baseLightness + 0.09 * index,
      }),
    ),
  );
}
