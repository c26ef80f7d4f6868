import {parseHex} from 'culori';
import SCENE_LABELS from '../../src/data/sceneLabels.json';

const IMAGE_SIZE = 72;

/** Paints a square RGBA image. `getHex(x, y)` takes positions from 0 to 1 and may return #RRGGBBAA. */
export function createImage(getHex) {
  const pixels = new Uint8ClampedArray(IMAGE_SIZE * IMAGE_SIZE * 4);
  for (let index = 0; index < IMAGE_SIZE * IMAGE_SIZE; index++) {
    const x = ((index % IMAGE_SIZE) + 0.5) / IMAGE_SIZE;
    const y = (Math.floor(index / IMAGE_SIZE) + 0.5) / IMAGE_SIZE;
    const {r, g, b, alpha = 1} = parseHex(getHex(x, y));
    pixels.set([r * 255, g * 255, b * 255, alpha * 255], index * 4);
  }
  return {width: IMAGE_SIZE, height: IMAGE_SIZE, pixels};
}

export function createStripedImage(hexColors) {
  return createImage((x, y) => hexColors[Math.floor(y * hexColors.length)]);
}

/** A figure with a bare head and arms in front of a plain wall. */
export function createPortraitImage({
  clothesHex,
  skinHex = '#C68E6B',
  wallHex = '#D8D8D8',
}) {
  return createImage((x, y) => {
    const centerOffset = Math.abs(x - 0.5);
    const isHead = y > 0.08 && y <= 0.35 && centerOffset < 0.11;
    const isTorso = y > 0.35 && centerOffset < 0.15;
    const isArm = y > 0.38 && y < 0.8 && centerOffset < 0.22;
    if (isTorso) {
      return clothesHex;
    }
    return isHead || isArm ? skinHex : wallHex;
  });
}

/** Builds the scene model's output from `{label: probability}`. */
export function createSceneProbabilities(probabilitiesByLabel) {
  return SCENE_LABELS.map(label => probabilitiesByLabel[label] ?? 0);
}
