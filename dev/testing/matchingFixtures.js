import fc from 'fast-check';
import {QUIZ_QUESTIONS} from '../../src/data/quiz';
import {createVibeVector} from '../../src/domain/analysis/vibeVector';
import {getTaste} from '../../src/domain/quiz';

export const PROPERTY_OPTIONS = {seed: 578, numRuns: 50};

/** A vibe vector that is low on every axis that `values` omits. */
export function createVibe(values) {
  return createVibeVector(axis => values[axis] ?? 0.1);
}

export function createAnalysis(overrides) {
  return {
    paletteHex: ['#C0664A'],
    paletteWeights: [1],
    features: createVibe({warmth: 0.9, calm: 0.7}),
    moodLabel: 'Warm & Cozy',
    moodAxis: 'warmth',
    sceneLabel: null,
    ...overrides,
  };
}

export function createFragrance(overrides) {
  return {
    id: 'fixture',
    families: ['woody', 'amber'],
    topNotes: ['Bergamot'],
    heartNotes: ['Sandalwood'],
    baseNotes: ['Benzoin'],
    season: ['autumn'],
    style: 'unisex',
    vibeVector: createVibe({warmth: 0.9, calm: 0.7}),
    colorAffinity: ['#C0664A'],
    ...overrides,
  };
}

export function createTaste(overrides) {
  return {
    families: ['woody', 'green', 'aromatic'],
    style: null,
    season: 'autumn',
    intensity: 2 / 3,
    ...overrides,
  };
}

const fractionArbitrary = fc.nat(1000).map(value => value / 1000);

export const vibeArbitrary = fc.record(
  createVibeVector(() => fractionArbitrary),
);

export const hexArbitrary = fc
  .nat(0xffffff)
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

export const tasteArbitrary = fc
  .tuple(...QUIZ_QUESTIONS.map(({options}) => fc.nat(options.length - 1)))
  .map(getTaste);

export const analysisArbitrary = fc
  .tuple(vibeArbitrary, fc.array(hexArbitrary, {minLength: 1, maxLength: 5}))
  .map(([features, paletteHex]) =>
    createAnalysis({
      features,
      paletteHex,
      paletteWeights: paletteHex.map(() => 1 / paletteHex.length),
    }),
  );
