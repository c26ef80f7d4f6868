import {formatHex, oklch, parseHex} from 'culori';

const MAX_LIQUID_CHROMA = 0.15;
const MAX_BACKDROP_CHROMA = 0.03;
const MIN_DEEP_LIGHTNESS = 0.28;
const MAX_DEEP_LIGHTNESS = 0.72;

const tonesByColor = new Map();

function computeLiquidTones(color) {
  const {l, c, h} = oklch(parseHex(color));
  const chroma = Math.min(c * 1.25, MAX_LIQUID_CHROMA);
  const backdropChroma = Math.min(chroma * 0.35, MAX_BACKDROP_CHROMA);
  const deepLightness = Math.min(
    Math.max(l - 0.06, MIN_DEEP_LIGHTNESS),
    MAX_DEEP_LIGHTNESS,
  );
  const createTone = (toneLightness, toneChroma) =>
    formatHex({mode: 'oklch', l: toneLightness, c: toneChroma, h});

  return {
    light: createTone(Math.min(deepLightness + 0.24, 0.9), chroma * 0.7),
    deep: createTone(deepLightness, chroma),
    glass: createTone(Math.min(deepLightness + 0.5, 0.95), chroma * 0.25),
    lightBackdrop: [
      createTone(0.985, backdropChroma / 3),
      createTone(0.945, backdropChroma),
    ],
    darkBackdrop: [
      createTone(0.27, backdropChroma / 2),
      createTone(0.33, backdropChroma),
    ],
  };
}

/** Derives a bottle's two liquid tones and its backdrop gradients from one hex color. */
export function getLiquidTones(color) {
  if (!tonesByColor.has(color)) {
    tonesByColor.set(color, computeLiquidTones(color));
  }
  return tonesByColor.get(color);
}

export function getBackdropGradient(color, isDark) {
  const {darkBackdrop, lightBackdrop} = getLiquidTones(color);
  return isDark ? darkBackdrop : lightBackdrop;
}
