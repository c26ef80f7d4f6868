import {ARCHETYPES} from '../../src/data/archetypes';
import {getFragrance} from '../../src/data/catalog';
import {OUTFIT_LABELS, OUTFIT_SCENE} from '../../src/data/scenes';
import {STYLES} from '../../src/data/taxonomy';
import {rankForArchetypes} from './archetypeMatches';
import {computeMean, computeShare, countMostFrequent} from './statistics';

const TOP_MATCH_COUNT = 3;

/** Averages `computeFigure(slots, archetypeId)`, where a slot is one top-3 result of one scan. */
function averageOverArchetypes(scans, computeFigure) {
  return computeMean(
    Object.keys(ARCHETYPES).map(archetypeId => {
      const slots = scans.flatMap(({matches, labels}) =>
        matches[archetypeId]
          .slice(0, TOP_MATCH_COUNT)
          .map(match => ({fragrance: getFragrance(match.fragranceId), labels})),
      );
      return computeFigure(slots, archetypeId);
    }),
  );
}

function computeMainFamilyShare(scans, getFamilies) {
  return averageOverArchetypes(scans, (slots, archetypeId) =>
    computeShare(slots, ({fragrance, labels}) =>
      getFamilies(labels, archetypeId).includes(fragrance.families[0]),
    ),
  );
}

function computeStyleShare(scans, style) {
  const styledScans = scans.map(({analysis}) => ({
    matches: rankForArchetypes(analysis, style),
  }));
  return averageOverArchetypes(styledScans, slots =>
    computeShare(slots, ({fragrance}) =>
      [style, 'unisex'].includes(fragrance.style),
    ),
  );
}

function isNamedSceneCorrect({analysis: {sceneLabel}, labels}) {
  return sceneLabel === OUTFIT_SCENE.label
    ? labels.scenes.some(label => OUTFIT_LABELS.includes(label))
    : labels.scenes.includes(sceneLabel);
}

/** Returns the figures that need no labels, as shares from 0 to 1. */
export function computeVarietyFigures(scans) {
  const listIds = slots => slots.map(({fragrance}) => fragrance.id);
  const moodLabels = scans.map(({analysis}) => analysis.moodLabel);
  return {
    mostFrequentFragrance: averageOverArchetypes(
      scans,
      slots => countMostFrequent(listIds(slots)) / scans.length,
    ),
    distinctFragrances: averageOverArchetypes(
      scans,
      slots => new Set(listIds(slots)).size / slots.length,
    ),
    chosenStyle: computeMean(
      STYLES.map(style => computeStyleShare(scans, style)),
    ),
    archetypeFamily: computeMainFamilyShare(
      scans,
      (labels, archetypeId) => ARCHETYPES[archetypeId].families,
    ),
    mostCommonMood: countMostFrequent(moodLabels) / scans.length,
  };
}

/** Returns the figures that compare scans with their `labels`, as shares from 0 to 1. */
export function computeAccuracyFigures(scans) {
  return {
    fittingFamily: computeMainFamilyShare(
      scans,
      labels => labels.fittingFamilies,
    ),
    clashingFamily: computeMainFamilyShare(
      scans,
      labels => labels.clashingFamilies,
    ),
    sceneAccuracy: computeShare(scans, ({scenes, labels}) =>
      labels.scenes.includes(scenes[0].label),
    ),
    namedScenePrecision: computeShare(
      scans.filter(({analysis}) => analysis.sceneLabel),
      isNamedSceneCorrect,
    ),
    namedScene: computeShare(scans, ({analysis}) => analysis.sceneLabel),
  };
}
