import {statSync} from 'node:fs';
import path from 'node:path';
import SCENE_LABELS from '../../src/data/sceneLabels.json';
import {createSceneInput} from '../../src/domain/analysis/sceneInput';
import {decodeImage} from './decodeImage';
import {createNodeSceneModel, MODEL_PATH} from './nodeSceneModel';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/samples');

const sceneModel = createNodeSceneModel();

describe('the bundled scene model', () => {
  test.each([
    ['fig.jpg', 'food'],
    ['forest.jpg', 'forest'],
    ['mountain.jpg', 'mountain'],
    ['sunset.jpg', 'sunset'],
  ])('classifies %s as %s', async (fileName, expectedLabel) => {
    const image = await decodeImage(path.join(SAMPLE_DIRECTORY, fileName));

    const probabilities = await sceneModel.classifyScene(
      createSceneInput(image),
    );

    const bestIndex = probabilities.indexOf(Math.max(...probabilities));
    expect(SCENE_LABELS[bestIndex]).toBe(expectedLabel);
  });

  test.each([
    {name: '16 px image', width: 16, height: 16, byteValue: 200},
    {name: 'panorama', width: 512, height: 64, byteValue: 200},
    {name: 'transparent image', width: 64, height: 64, byteValue: 0},
  ])(
    'returns a distribution over the labels for a $name',
    async ({width, height, byteValue}) => {
      const pixels = new Uint8Array(width * height * 4).fill(byteValue);

      const probabilities = await sceneModel.classifyScene(
        createSceneInput({width, height, pixels}),
      );

      expect(probabilities).toHaveLength(SCENE_LABELS.length);
      // Each probability is rounded to a multiple of 1/256.
      expect(probabilities.reduce((sum, value) => sum + value)).toBeCloseTo(
        1,
        1,
      );
    },
  );

  test('rejects an input of the wrong length', async () => {
    await expect(sceneModel.classifyScene(new Uint8Array(3))).rejects.toThrow(
      'number of elements',
    );
  });

  test('is at most 6 MB', () => {
    expect(statSync(MODEL_PATH).size).toBeLessThanOrEqual(6e6);
  });
});
