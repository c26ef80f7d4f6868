import {loadTensorflowModel} from 'react-native-fast-tflite';
import modelAsset from '../../assets/models/scene.tflite';
import {
  createSceneInput,
  SCENE_INPUT_SIZE,
} from '../domain/analysis/sceneInput';
import {createSceneModel} from './sceneModel';

jest.mock('react-native-fast-tflite', () => ({loadTensorflowModel: jest.fn()}));

const SCENE_INPUT = createSceneInput({
  width: 1,
  height: 1,
  pixels: Uint8Array.of(40, 120, 200, 255),
});

// Like the runtime, the mock returns the same output buffer from every run.
const output = new Float32Array(2);
const model = {
  inputs: [
    {dataType: 'uint8', shape: [1, SCENE_INPUT_SIZE, SCENE_INPUT_SIZE, 3]},
  ],
  run: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  output.set([0.25, 0.75]);
  model.run.mockResolvedValue([output.buffer]);
  loadTensorflowModel.mockResolvedValue(model);
});

test('createSceneModel does not load the model', () => {
  createSceneModel();
  expect(loadTensorflowModel).not.toHaveBeenCalled();
});

test('loadModel loads the bundled model with no delegate', async () => {
  await createSceneModel().loadModel();
  expect(loadTensorflowModel).toHaveBeenCalledWith(modelAsset, []);
});

test('concurrent calls load the model once', async () => {
  const {loadModel, classifyScene} = createSceneModel();
  await Promise.all([loadModel(), loadModel(), classifyScene(SCENE_INPUT)]);
  expect(loadTensorflowModel).toHaveBeenCalledTimes(1);
});

test('loadModel retries after a failed load', async () => {
  const {loadModel} = createSceneModel();
  loadTensorflowModel.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(loadModel()).rejects.toThrow('Out of memory');
  await expect(loadModel()).resolves.toBeUndefined();
});

test('classifyScene passes the input as an ArrayBuffer', async () => {
  await createSceneModel().classifyScene(SCENE_INPUT);
  const [[inputBuffer]] = model.run.mock.lastCall;
  expect(inputBuffer).toBe(SCENE_INPUT.buffer);
});

test('classifyScene returns a copy of the probabilities', async () => {
  const probabilities = await createSceneModel().classifyScene(SCENE_INPUT);
  output.fill(0);
  expect(probabilities).toEqual([0.25, 0.75]);
});

test('classifyScene rejects an input of the wrong size', async () => {
  await expect(
    createSceneModel().classifyScene(new Uint8Array(12)),
  ).rejects.toThrow('got 12');
});

test('classifyScene starts no run while another is in progress', async () => {
  const {classifyScene} = createSceneModel();
  model.run.mockReturnValue(new Promise(() => {}));
  classifyScene(SCENE_INPUT);
  classifyScene(SCENE_INPUT);
  await new Promise(resolve => setImmediate(resolve));
  expect(model.run).toHaveBeenCalledTimes(1);
});
