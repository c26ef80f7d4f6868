import {computeColorStatistics, computeColorVibe} from './colorVibe';
import {getChroma} from './color';
import {buildHistogram} from './histogram';
import {formatMoodLabel, getTemperature} from './mood';
import {extractPalette} from './palette';
import {
  blendSceneVibes,
  computeOutfitShare,
  getConfidentSceneLabel,
  getScenePredictions,
} from './scenes';
import {weightBySubject} from './subject';
import {createVibeVector, roundFraction, sortAxes} from './vibeVector';

/** The long side, in pixels, to which a photo is downscaled for analysis. */
export const ANALYSIS_IMAGE_SIZE = 512;
/** The shortest side, in pixels, that an original photo may have. */
export const MIN_PHOTO_SIDE = 16;

const BLANK_FRAME = {
  minAreaShare: 0.99,
  maxBlackLightness: 5,
  minWhiteLightness: 96,
  maxChroma: 8,
};

function isBlankFrame(bins) {
  const grayBins = bins.filter(bin => getChroma(bin) <= BLANK_FRAME.maxChroma);
  const fillsFrame = predicate =>
    grayBins.filter(predicate).reduce((sum, bin) => sum + bin.areaShare, 0) >=
    BLANK_FRAME.minAreaShare;
  return (
    fillsFrame(bin => bin.l <= BLANK_FRAME.maxBlackLightness) ||
    fillsFrame(bin => bin.l >= BLANK_FRAME.minWhiteLightness)
  );
}

/**
 * Reads the palette, vibe vector and mood of an upright RGBA image.
 * `sceneProbabilities` is the scene model's output, or null to use color alone.
 * Throws if the image is fully transparent or a blank frame.
 */
export function analyzePhoto(image, sceneProbabilities) {
  const bins = buildHistogram(image);
  if (bins.length === 0) {
    throw new Error('image has no opaque pixels');
  }
  if (isBlankFrame(bins)) {
    throw new Error(
      'image is a blank frame of near-black or near-white pixels',
    );
  }

  const predictions = getScenePredictions(sceneProbabilities);
  const weightedBins = weightBySubject(bins, computeOutfitShare(predictions));
  const statistics = computeColorStatistics(weightedBins);
  const vibe = blendSceneVibes(computeColorVibe(statistics), predictions);
  const features = createVibeVector(axis => roundFraction(vibe[axis]));
  const [moodAxis] = sortAxes(axis => features[axis]);
  return {
    ...extractPalette(weightedBins),
    features,
    moodLabel: formatMoodLabel(getTemperature(statistics.heat), moodAxis),
    moodAxis,
    sceneLabel: getConfidentSceneLabel(predictions),
  };
}
