import {
  ANALYSIS_IMAGE_SIZE,
  analyzePhoto,
  MIN_PHOTO_SIDE,
} from '../../domain/analysis/analyzePhoto';
import {createSceneInput} from '../../domain/analysis/sceneInput';
import {withTimeout} from '../promises';

export const SCAN_TIMEOUT_MS = 5000;
// A scan can do without the scene model and the thumbnail. Each gets its own
// timeout, and ends by the deadline, so that neither makes the scan time out.
const OPTIONAL_STEP_TIMEOUT_MS = 2500;
const OPTIONAL_STEP_DEADLINE_MS = 4500;

function assertPhotoSize({width, height}) {
  if (!(width >= MIN_PHOTO_SIDE && height >= MIN_PHOTO_SIDE)) {
    throw new Error(
      `photo sides must be at least ${MIN_PHOTO_SIDE} px, got ${width}x${height}`,
    );
  }
}

/**
 * Resolves `{analysis, thumbnailPath}` within SCAN_TIMEOUT_MS. Rejects if the
 * photo is unreadable or too slow to decode, or if `abortSignal` fires first.
 */
export async function processPhoto({
  photo,
  saveThumbnail,
  abortSignal,
  services,
}) {
  const {clock, imageProcessor, sceneModel} = services;
  const deadline = clock.getNow() + OPTIONAL_STEP_DEADLINE_MS;
  const awaitOptionalStep = step =>
    withTimeout(
      step,
      Math.max(
        0,
        Math.min(OPTIONAL_STEP_TIMEOUT_MS, deadline - clock.getNow()),
      ),
      abortSignal,
    ).catch(() => null);

  assertPhotoSize(photo);
  const image = await withTimeout(
    imageProcessor.downscalePhoto(photo, ANALYSIS_IMAGE_SIZE),
    SCAN_TIMEOUT_MS,
    abortSignal,
  );

  // Runs beside the model, so that a slow model leaves it its time.
  const thumbnailWrite = saveThumbnail(image.uri);
  const sceneProbabilities = await awaitOptionalStep(
    sceneModel.classifyScene(createSceneInput(image)),
  );
  if (abortSignal?.aborted) {
    throw new Error('abortSignal was aborted');
  }
  return {
    analysis: analyzePhoto(image, sceneProbabilities),
    thumbnailPath: await awaitOptionalStep(thumbnailWrite),
  };
}
