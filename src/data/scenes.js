import {AXES} from './taxonomy';

function createScene(name, weight, axisValues) {
  const vibe = Object.fromEntries(
    AXES.map((axis, index) => [axis, axisValues[index]]),
  );
  return {name, weight, vibe};
}

/**
 * Each scene label's display name, its weight against the photo's colors when
 * the model is certain, and its vibe: warmth, brightness, saturation, calm,
 * energy, elegance. The label `other` says nothing about a photo and has no entry.
 */
export const SCENES = {
  bathroom: createScene('Bathroom', 0.25, [0.2, 0.75, 0.25, 0.7, 0.45, 0.4]),
  beach: createScene('Beach', 0.5, [0.1, 0.7, 0.5, 0.6, 0.55, 0.25]),
  bedroom: createScene('Bedroom', 0.4, [0.45, 0.6, 0.15, 0.9, 0.15, 0.6]),
  cafe: createScene('Café', 0.3, [0.85, 0.35, 0.55, 0.45, 0.35, 0.4]),
  casual_outfit: createScene(
    'Casual outfit',
    0.2,
    [0.4, 0.65, 0.35, 0.55, 0.55, 0.45],
  ),
  city: createScene('City', 0.3, [0.35, 0.3, 0.25, 0.35, 0.65, 0.75]),
  desert: createScene('Desert', 0.65, [0.9, 0.25, 0.55, 0.55, 0.25, 0.55]),
  dress: createScene('Dress', 0.4, [0.5, 0.8, 0.6, 0.4, 0.45, 0.75]),
  flowers: createScene('Flowers', 0.65, [0.5, 0.75, 0.6, 0.45, 0.4, 0.8]),
  food: createScene('Food', 0.45, [0.85, 0.45, 0.8, 0.25, 0.45, 0.2]),
  forest: createScene('Forest', 0.5, [0.3, 0.35, 0.5, 0.85, 0.4, 0.25]),
  formal_outfit: createScene(
    'Formal outfit',
    0.4,
    [0.35, 0.2, 0.25, 0.55, 0.35, 0.95],
  ),
  garden: createScene('Garden', 0.5, [0.25, 0.55, 0.6, 0.75, 0.5, 0.25]),
  kitchen: createScene('Kitchen', 0.25, [0.6, 0.65, 0.45, 0.4, 0.5, 0.3]),
  living_room: createScene(
    'Living room',
    0.4,
    [0.55, 0.45, 0.25, 0.85, 0.2, 0.55],
  ),
  mountain: createScene('Mountains', 0.4, [0.2, 0.4, 0.35, 0.7, 0.55, 0.5]),
  night: createScene('Night', 0.3, [0.4, 0.15, 0.45, 0.5, 0.5, 0.65]),
  snow: createScene('Snow', 0.5, [0.05, 0.7, 0.35, 0.7, 0.5, 0.35]),
  sunset: createScene('Sunset', 0.4, [0.8, 0.3, 0.8, 0.4, 0.35, 0.6]),
  workspace: createScene('Workspace', 0.3, [0.4, 0.35, 0.25, 0.7, 0.4, 0.55]),
};

export const OUTFIT_LABELS = ['casual_outfit', 'dress', 'formal_outfit'];

/** The user sees one scene for all of OUTFIT_LABELS, because the model confuses them. */
export const OUTFIT_SCENE = {label: 'outfit', name: 'Outfit'};
