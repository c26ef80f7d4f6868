import {SCENE_INPUT_SIZE} from '../src/domain/analysis/sceneInput';

const INPUT_SHAPE = [1, SCENE_INPUT_SIZE, SCENE_INPUT_SIZE, 3];
const INPUT_LENGTH = SCENE_INPUT_SIZE * SCENE_INPUT_SIZE * 3;
const STARTUP_LOG_PATTERN = /^(INFO:|WARNING: \[npu_registry)/;

// The runtime writes its routine start-up log to the same stream as its errors.
function logRuntimeError(message) {
  if (!STARTUP_LOG_PATTERN.test(message)) {
    console.error(message);
  }
}

function loadRuntime(liteRt, loaderPath, wasmPath) {
  // Emscripten reads its options from the global `Module`.
  globalThis.Module = {locateFile: () => wasmPath, printErr: logRuntimeError};
  // loadLiteRt always requests a WebGPU device, and warns where there is none.
  // Remove this override when it accepts environment options.
  liteRt.Environment.create = async () =>
    new liteRt.Environment({webGpuDevice: null});
  return liteRt.loadLiteRt(loaderPath);
}

/**
 * The sceneModel service on @litertjs/core, for the browser preview and Node.
 * `loadResources()` resolves to `{liteRt, loaderPath, wasmPath, modelSource}`.
 */
export class LiteRtSceneModel {
  constructor(loadResources) {
    this.loadResources = loadResources;
    this.loadPromise = null;
  }

  loadModel() {
    this.loadPromise ??= this.compileModel().catch(error => {
      this.loadPromise = null;
      throw error;
    });
    return this.loadPromise;
  }

  async classifyScene(sceneInput) {
    await this.loadModel();
    return this.runModel(sceneInput);
  }

  async runModel(sceneInput) {
    const input = new this.liteRt.Tensor(sceneInput, INPUT_SHAPE);
    try {
      const [output] = await this.model.run(input);
      const probabilities = Array.from(output.toTypedArray());
      output.delete();
      return probabilities;
    } finally {
      input.delete();
    }
  }

  async compileModel() {
    const {liteRt, loaderPath, wasmPath, modelSource} =
      await this.loadResources();
    // The runtime is a singleton, and loading it twice throws.
    await (liteRt.getGlobalLiteRtPromise() ??
      loadRuntime(liteRt, loaderPath, wasmPath));
    this.model = await liteRt.loadAndCompile(modelSource, {
      accelerator: 'wasm',
    });
    this.liteRt = liteRt;
    // The first run compiles the WebAssembly kernels, so do it before a scan waits for it.
    await this.runModel(new Uint8Array(INPUT_LENGTH));
  }
}
