import {getChroma} from './color';

// The part of a room's or a landscape's weight that goes to the center.
const SCENE_CENTER_SHARE = 0.3;
// A color of this chroma counts twice as much as a gray of the same area.
const DOUBLE_WEIGHT_CHROMA = 40;
// How sharply a color that is also at the side edges is treated as background.
const FOREGROUND_EXPONENT = 3;
// The CIELAB region of skin, from the deepest tones to the palest. Each range
// fades out over `margin`, so that a small color shift cannot flip a bin.
const SKIN_HUE = {min: 32, max: 72, margin: 12};
const SKIN_CHROMA = {min: 11, max: 40, margin: 7};
// Such a color is skin if the head area has it too; otherwise it may be a camel coat.
const SKIN_DISCOUNT = {belowHead: 0.8, atHead: 0.98};

function getMembership(value, {min, max, margin}) {
  const distance = Math.max(min - value, value - max, 0);
  return Math.max(1 - distance / margin, 0);
}

function computeSkinDiscount(bin) {
  const hue = (Math.atan2(bin.b, bin.a) * 180) / Math.PI;
  const headRatio = Math.min(bin.headShare / bin.centerShare, 1);
  return (
    getMembership(hue, SKIN_HUE) *
    getMembership(getChroma(bin), SKIN_CHROMA) *
    (headRatio * SKIN_DISCOUNT.atHead +
      (1 - headRatio) * SKIN_DISCOUNT.belowHead)
  );
}

/** Returns how much more a color draws the eye than a gray does. */
export function computeSalience(color) {
  return 1 + getChroma(color) / DOUBLE_WEIGHT_CHROMA;
}

function computeSceneWeight(bin) {
  const share =
    SCENE_CENTER_SHARE * bin.centerShare +
    (1 - SCENE_CENTER_SHARE) * bin.areaShare;
  return share * computeSalience(bin);
}

function computeClothingWeight(bin) {
  const foregroundRatio = bin.centerShare / (bin.centerShare + bin.edgeShare);
  const skinFactor = 1 - computeSkinDiscount(bin);
  return (
    bin.centerShare *
    foregroundRatio ** FOREGROUND_EXPONENT *
    skinFactor *
    computeSalience(bin)
  );
}

function normalizeWeights(weights) {
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map(weight => weight / total);
}

/**
 * Gives each histogram bin a `weight`, its share of the photo's subject. As
 * `outfitShare` goes from 0 to 1, the subject narrows from the whole frame to
 * the clothes: central colors that are neither background nor skin.
 */
export function weightBySubject(bins, outfitShare) {
  const sceneWeights = normalizeWeights(bins.map(computeSceneWeight));
  const clothingWeights = normalizeWeights(bins.map(computeClothingWeight));
  return bins.map(({l, a, b, areaShare}, binIndex) => ({
    l,
    a,
    b,
    areaShare,
    weight:
      outfitShare * clothingWeights[binIndex] +
      (1 - outfitShare) * sceneWeights[binIndex],
  }));
}
