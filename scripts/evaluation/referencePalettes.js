import {
  MmcqQuantizer,
  extractPalette,
  validateOptions,
} from 'colorthief/internals';
import {PALETTE_SIZE} from '../../src/domain/analysis/palette';

/** Runs colorthief with its default options on decoded pixels, so that no decoding is timed. */
export function extractColorthiefPalette({width, height, pixels}) {
  const options = validateOptions({colorCount: PALETTE_SIZE});
  return extractPalette(
    pixels,
    width,
    height,
    options,
    new MmcqQuantizer(),
  ).map(color => color.hex());
}

export async function extractCelebiPalette({width, height, pixels}) {
  // The package is ESM only, and these scripts are compiled to CommonJS.
  const {QuantizerCelebi, argbFromRgb, hexFromArgb} =
    await import('@material/material-color-utilities');
  const colors = Array.from({length: width * height}, (_, index) =>
    argbFromRgb(
      pixels[index * 4],
      pixels[index * 4 + 1],
      pixels[index * 4 + 2],
    ),
  );
  return Array.from(
    QuantizerCelebi.quantize(colors, PALETTE_SIZE).keys(),
    hexFromArgb,
  );
}
