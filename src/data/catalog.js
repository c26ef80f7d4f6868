import fragrances from './fragrances.json';

/** Every fragrance, sorted by id. `npm run build:catalog` generates the JSON from catalog/. */
export const FRAGRANCES = fragrances;

let fragrancesById;

/** Returns undefined for an id that this catalog lacks. */
export function getFragrance(id) {
  fragrancesById ??= new Map(
    FRAGRANCES.map(fragrance => [fragrance.id, fragrance]),
  );
  return fragrancesById.get(id);
}

/** The distinct notes of all three tiers, from top to base. */
export function listNotes({topNotes, heartNotes, baseNotes}) {
  return [...new Set([...topNotes, ...heartNotes, ...baseNotes])];
}
