import {createSceneInput, SCENE_INPUT_SIZE} from './sceneInput';

const RED = [200, 10, 20];
const BLUE = [30, 40, 220];
const WHITE = [255, 255, 255];
const LAST_INDEX = SCENE_INPUT_SIZE - 1;

function createImage(width, height, getColor, alpha = 255) {
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels.set([...getColor(x, y), alpha], (y * width + x) * 4);
    }
  }
  return {width, height, pixels};
}

function getInputColor(input, x, y) {
  const offset = (y * SCENE_INPUT_SIZE + x) * 3;
  return Array.from(input.subarray(offset, offset + 3));
}

describe('createSceneInput', () => {
  test('returns three bytes for each pixel of the input square', () => {
    const input = createSceneInput(createImage(40, 30, () => RED));

    expect(input.byteLength).toBe(SCENE_INPUT_SIZE * SCENE_INPUT_SIZE * 3);
  });

  test('keeps pixel positions when the image has the input size', () => {
    const image = createImage(SCENE_INPUT_SIZE, SCENE_INPUT_SIZE, (x, y) => [
      x,
      y,
      0,
    ]);

    expect(getInputColor(createSceneInput(image), 17, 201)).toEqual([
      17, 201, 0,
    ]);
  });

  test('keeps both ends of a panorama', () => {
    const input = createSceneInput(
      createImage(512, 64, x => (x < 4 || x >= 508 ? RED : BLUE)),
    );

    expect(getInputColor(input, 0, 0)).toEqual(RED);
    expect(getInputColor(input, LAST_INDEX, LAST_INDEX)).toEqual(RED);
  });

  test('enlarges a 16 px image without interpolation', () => {
    const input = createSceneInput(
      createImage(16, 16, (x, y) => (y < 8 ? RED : BLUE)),
    );

    expect(getInputColor(input, 0, SCENE_INPUT_SIZE / 2 - 1)).toEqual(RED);
    expect(getInputColor(input, 0, SCENE_INPUT_SIZE / 2)).toEqual(BLUE);
  });

  test('replaces transparent pixels with white', () => {
    const input = createSceneInput(createImage(16, 16, () => RED, 0));

    expect(getInputColor(input, 0, 0)).toEqual(WHITE);
  });
});
