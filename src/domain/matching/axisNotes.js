import {getNote} from '../../data/notes';
import {NOTE_CLAUSES} from '../../data/reasonPhrases';
import {capitalizeSentence} from './text';

// Matches "aldehydes" and "red berries", but not "iris", "lotus" or "moss".
const PLURAL_PATTERN = /[^isu]s$/;

function formatClause(noteName, axis) {
  const {verb, object} = NOTE_CLAUSES[axis];
  const verbSuffix = PLURAL_PATTERN.test(noteName) ? '' : 's';
  return `${noteName.toLowerCase()} ${verb}${verbSuffix} ${object}`;
}

/** Returns one sentence that names, for each of two axes, the note that contributes most to it. */
export function describeAxisNotes({topNotes, heartNotes, baseNotes}, axes) {
  const unusedNames = new Set([...topNotes, ...heartNotes, ...baseNotes]);
  const clauses = axes.map(axis => {
    const [noteName] = Array.from(unusedNames).sort(
      (first, second) => getNote(second).vibe[axis] - getNote(first).vibe[axis],
    );
    unusedNames.delete(noteName);
    return formatClause(noteName, axis);
  });
  return capitalizeSentence(`${clauses.join(', and ')}.`);
}
