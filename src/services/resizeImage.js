import ImageResizer from '@bam.tech/react-native-image-resizer';

const JPEG_QUALITY = 85;

/** Writes an upright copy with no metadata to the cache, and resolves to its `{uri, path}`. */
export function resizeImage(uri, {maxSide, format}) {
  const rotation = 0;
  const outputPath = undefined;
  const keepMeta = false;
  return ImageResizer.createResizedImage(
    uri,
    maxSide,
    maxSide,
    format,
    JPEG_QUALITY,
    rotation,
    outputPath,
    keepMeta,
    {mode: 'contain', onlyScaleDown: true},
  );
}
