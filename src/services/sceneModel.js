import {loadTensorflowModel} from 'react-native-fast-tflite';
import modelAsset from '../../assets/models/scene.tflite';
import {serializeCalls} from './serializeCalls';

// With no delegate, the model runs on the CPU.
const DELEGATES = [];

export function createSceneModel() {
  let modelPromise = null;

  function getModel() {
    modelPromise ??= loadTensorflowModel(modelAsset, DELEGATES).catch(error => {
      modelPromise = null;
      throw error;
    });
    return modelPromise;
  }

  async function loadModel() {
    await getModel();
  }

  async function classifyScene({buffer}) {
    const model = await getModel();
    // The runtime ignores an input of the wrong size and runs on the previous one.
    const byteLength = model.inputs[0].shape.reduce(
      (product, dimension) => product * dimension,
    );
    if (buffer.byteLength !== byteLength) {
      throw new Error(
        `sceneInput must have ${byteLength} bytes, got ${buffer.byteLength}`,
      );
    }
    const [output] = await model.run([buffer]);
    return Array.from(new Float32Array(output));
  }

  // Runs share the interpreter's input and output buffers, so they can't overlap.
  return {loadModel, classifyScene: serializeCalls(classifyScene)};
}
