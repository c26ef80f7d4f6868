import {differenceCiede2000} from 'culori';
import {
  convertHexToLab,
  convertRgbToLab,
} from '../../src/domain/analysis/color';
import {
  extractCelebiPalette,
  extractColorthiefPalette,
} from './referencePalettes';
import {computeMean} from './statistics';

// A prime, so that the samples follow neither a column nor the analysis's own grid.
const PIXEL_STRIDE = 37;

const computeDifference = differenceCiede2000();

/** Returns the mean CIEDE2000 difference between an opaque pixel and its nearest palette color. */
function computePaletteError({pixels}, paletteHex) {
  const palette = paletteHex.map(convertHexToLab);
  const errors = [];
  for (let offset = 0; offset < pixels.length; offset += PIXEL_STRIDE * 4) {
    const [red, green, blue, alpha] = pixels.subarray(offset, offset + 4);
    if (alpha > 0) {
      const color = convertRgbToLab(red, green, blue);
      errors.push(
        Math.min(...palette.map(swatch => computeDifference(color, swatch))),
      );
    }
  }
  return computeMean(errors);
}

export async function comparePaletteErrors(image, paletteHex) {
  return {
    Tincture: computePaletteError(image, paletteHex),
    Celebi: computePaletteError(image, await extractCelebiPalette(image)),
    colorthief: computePaletteError(image, extractColorthiefPalette(image)),
  };
}
