import {readdirSync} from 'node:fs';
import sharp from 'sharp';
import {
  ANALYSIS_IMAGE_SIZE,
  MIN_PHOTO_SIDE,
} from '../../src/domain/analysis/analyzePhoto';

const IMAGE_FILE_PATTERN = /\.(avif|gif|hei[cf]|jpe?g|png|tiff?|webp)$/i;

/** Returns the sorted paths, relative to `directory`, of the images in and below it. */
export function listImageFiles(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(file => IMAGE_FILE_PATTERN.test(file))
    .sort();
}

/**
 * Decodes a file path or buffer to what the phone gives the analysis: upright
 * sRGB RGBA pixels, at most 512 px a side. Rejects an undecodable or tiny image.
 */
export async function decodeImage(input) {
  const decoder = sharp(input);
  const {width, height} = await decoder.metadata();
  if (Math.min(width, height) < MIN_PHOTO_SIDE) {
    throw new Error(
      `width and height must be at least ${MIN_PHOTO_SIDE}, got ${width}x${height}`,
    );
  }
  const {data, info} = await decoder
    .autoOrient()
    .resize(ANALYSIS_IMAGE_SIZE, ANALYSIS_IMAGE_SIZE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, pixels: new Uint8Array(data)};
}
