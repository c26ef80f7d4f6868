import {getNote} from '../../data/notes';
import {NOTE_CLAUSES, PROPER_NOUNS} from '../../data/reasonPhrases';
import {capitalizeText} from '../formatting';

// Between near equals, a note of the main family says more about the scent.
const MAIN_FAMILY_BONUS = 0.15;
// Matches "aldehydes" and "red berries", but not "iris", "lotus" or "moss".
const PLURAL_PATTERN = /[^isu]s$/;

function formatSubject(noteName) {
  const [firstWord] = noteName.split(' ');
  return PROPER_NOUNS.includes(firstWord) ? noteName : noteName.toLowerCase();
}

function formatPredicate(noteName, axis) {
  const {verb, object} = NOTE_CLAUSES[axis];
  return `${verb}${PLURAL_PATTERN.test(noteName) ? '' : 's'} ${object}`;
}

function findStrongestNote({families, topNotes, heartNotes, baseNotes}, axis) {
  const noteNames = [...baseNotes, ...heartNotes, ...topNotes];
  const scores = noteNames
    .map(getNote)
    .map(
      ({family, vibe}) =>
        vibe[axis] + (family === families[0] ? MAIN_FAMILY_BONUS : 0),
    );
  return noteNames[scores.indexOf(Math.max(...scores))];
}

/** Returns one sentence that names, for each of two axes, the note that contributes most to it. */
export function describeAxisNotes(fragrance, axes) {
  const [first, second] = axes.map(axis => {
    const noteName = findStrongestNote(fragrance, axis);
    return {
      subject: formatSubject(noteName),
      predicate: formatPredicate(noteName, axis),
    };
  });
  const connector =
    first.subject === second.subject ? ' and' : `, and ${second.subject}`;
  return capitalizeText(
    `${first.subject} ${first.predicate}${connector} ${second.predicate}.`,
  );
}
