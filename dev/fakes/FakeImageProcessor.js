import {parseSyntheticColors} from './syntheticPhotos';

const WIDTH = 40;
const HEIGHT = 30;
const CHANNEL_COUNT = 4;
const OPAQUE_ALPHA = 255;

/** Draws a synthetic photo as real pixels, and rejects any other photo as undecodable. */
export class FakeImageProcessor {
  async downscalePhoto({uri}) {
    const colors = parseSyntheticColors(uri).map(rgb => [...rgb, OPAQUE_ALPHA]);
    const pixelCount = WIDTH * HEIGHT;
    const pixels = new Uint8Array(pixelCount * CHANNEL_COUNT);
    for (let index = 0; index < pixelCount; index++) {
      const stripeIndex = Math.floor((index * colors.length) / pixelCount);
      pixels.set(colors[stripeIndex], index * CHANNEL_COUNT);
    }
    return {uri, width: WIDTH, height: HEIGHT, pixels};
  }
}
