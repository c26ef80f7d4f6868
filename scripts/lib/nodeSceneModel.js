import * as liteRt from '@litertjs/core';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {compileFunction} from 'node:vm';
import {LiteRtSceneModel} from '../../dev/LiteRtSceneModel';

export const MODEL_PATH = path.join(
  __dirname,
  '../../assets/models/scene.tflite',
);
const LOADER_PATH =
  require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js');
const WASM_PATH =
  require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.wasm');

// The loader is a classic script in an ES module package, so require() cannot run it.
function runLoaderScript(loaderPath) {
  const source = `${readFileSync(loaderPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  globalThis.ModuleFactory = runScript(require, path.dirname(loaderPath));
}

async function loadResources() {
  // LiteRT.js loads its runtime through these two Web Worker globals.
  globalThis.self = globalThis;
  globalThis.importScripts = runLoaderScript;
  return {
    liteRt,
    loaderPath: LOADER_PATH,
    wasmPath: WASM_PATH,
    modelSource: new Uint8Array(readFileSync(MODEL_PATH)),
  };
}

/** Returns the sceneModel service that runs the app's model file in Node. */
export function createNodeSceneModel() {
  return new LiteRtSceneModel(loadResources);
}
