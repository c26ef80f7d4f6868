import {Images} from 'react-native-nitro-image';
import {resizeImage} from './resizeImage';

const PIXEL_FORMATS = ['RGBA', 'BGRA', 'ARGB', 'ABGR'];
const CHANNEL_COUNT = 4;

function convertToRgba(bytes, pixelFormat) {
  if (!PIXEL_FORMATS.includes(pixelFormat)) {
    throw new Error(
      `pixelFormat must be one of ${PIXEL_FORMATS.join(', ')}, got ${pixelFormat}`,
    );
  }
  if (pixelFormat === 'RGBA') {
    return bytes;
  }
  const redIndex = pixelFormat.indexOf('R');
  const greenIndex = pixelFormat.indexOf('G');
  const blueIndex = pixelFormat.indexOf('B');
  const alphaIndex = pixelFormat.indexOf('A');
  const pixels = new Uint8Array(bytes.length);
  for (let offset = 0; offset < bytes.length; offset += CHANNEL_COUNT) {
    pixels[offset] = bytes[offset + redIndex];
    pixels[offset + 1] = bytes[offset + greenIndex];
    pixels[offset + 2] = bytes[offset + blueIndex];
    pixels[offset + 3] = bytes[offset + alphaIndex];
  }
  return pixels;
}

// On Android, a side that rounds to 0 px crashes the resizer instead of rejecting.
function assertScalable({width, height}, maxSide) {
  const shortSide =
    (maxSide * Math.min(width, height)) / Math.max(width, height);
  if (shortSide < 1) {
    throw new Error(
      `photo of ${width}x${height} px has a side under 1 px at maxSide ${maxSide}`,
    );
  }
}

export function createImageProcessor() {
  return {
    async downscalePhoto(photo, maxSide) {
      assertScalable(photo, maxSide);
      // nitro-image ignores EXIF orientation and decodes at full size, so the
      // resizer goes first. PNG keeps transparency and exact colors.
      const {uri} = await resizeImage(photo.uri, {maxSide, format: 'PNG'});
      const image = await Images.loadFromFileAsync(uri);
      const {buffer, width, height, pixelFormat} =
        await image.toRawPixelDataAsync();
      const pixels = convertToRgba(new Uint8Array(buffer), pixelFormat);
      return {uri, width, height, pixels};
    },
  };
}
