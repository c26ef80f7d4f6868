import {MIN_OPAQUE_ALPHA} from './color';

export const SCENE_INPUT_SIZE = 224;

const RGB_CHANNEL_COUNT = 3;
const RGBA_CHANNEL_COUNT = 4;
const WHITE = 255;

/** Returns the byte offset of the nearest source pixel for each position along one input axis. */
function computeSourceOffsets(sourceLength, byteStride) {
  return Int32Array.from(
    {length: SCENE_INPUT_SIZE},
    (_, index) =>
      Math.floor(((index + 0.5) * sourceLength) / SCENE_INPUT_SIZE) *
      byteStride,
  );
}

/**
 * Stretches an RGBA image to the model's square RGB input, with transparent
 * pixels in white. The model is trained on the same nearest-neighbor sampling.
 */
export function createSceneInput({width, height, pixels}) {
  const rowOffsets = computeSourceOffsets(height, width * RGBA_CHANNEL_COUNT);
  const columnOffsets = computeSourceOffsets(width, RGBA_CHANNEL_COUNT);
  const input = new Uint8Array(SCENE_INPUT_SIZE ** 2 * RGB_CHANNEL_COUNT);
  input.fill(WHITE);

  let inputOffset = 0;
  for (let row = 0; row < SCENE_INPUT_SIZE; row++) {
    const rowOffset = rowOffsets[row];
    for (let column = 0; column < SCENE_INPUT_SIZE; column++) {
      const sourceOffset = rowOffset + columnOffsets[column];
      if (pixels[sourceOffset + 3] >= MIN_OPAQUE_ALPHA) {
        input[inputOffset] = pixels[sourceOffset];
        input[inputOffset + 1] = pixels[sourceOffset + 1];
        input[inputOffset + 2] = pixels[sourceOffset + 2];
      }
      inputOffset += RGB_CHANNEL_COUNT;
    }
  }
  return input;
}
