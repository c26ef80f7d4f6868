import lexicon from './notes.json';

/** Every note name, in alphabetical order. */
export const NOTE_NAMES = lexicon.notes.map(note => note.name);

let notesByName;

/**
 * Returns `{name, description, group, family, vibe, variantOf}`, or undefined for an unknown name.
 * `variantOf` is set on a kind of another note: "Vanilla" for "Bourbon vanilla".
 */
export function getNote(name) {
  notesByName ??= new Map(
    lexicon.notes.map(note => [
      note.name,
      {...note, ...lexicon.groups[note.group]},
    ]),
  );
  return notesByName.get(name);
}
