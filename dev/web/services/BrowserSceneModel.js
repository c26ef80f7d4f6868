import loaderUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import wasmUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';
import modelUrl from '../../../assets/models/scene.tflite?url';
import {LiteRtSceneModel} from '../../LiteRtSceneModel';

async function loadResources() {
  return {
    liteRt: await import('@litertjs/core'),
    loaderPath: loaderUrl,
    wasmPath: wasmUrl,
    modelSource: modelUrl,
  };
}

/** Runs the app's model file in the browser, from files that Vite serves. */
export class BrowserSceneModel extends LiteRtSceneModel {
  constructor() {
    super(loadResources);
  }

  async loadModel() {
    await super.loadModel();
    // Playwright waits for this, so that a slow machine does not scan on color alone.
    document.body.dataset.sceneModel = 'loaded';
  }
}
