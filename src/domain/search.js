import {listNotes} from '../data/catalog';
import {HOUSE_ALIASES} from '../data/houseAliases';
import {NOTE_NAMES} from '../data/notes';
import {tokenizeText} from './tokenizeText';

// Shorter terms match only at the start of a word: "oud" must not find "Cloud".
const MIN_INFIX_LENGTH = 4;

const ALTERNATE_SPELLINGS = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  '&': ' and ',
  '°': 'o ',
};

// Filled by the first search. The keys are catalog records and note names, so it is bounded.
const searchEntries = new Map();

// Joins each word to all that follow it, so that "jadore" is a prefix in " jadore adore".
function joinWordSuffixes(words) {
  return words.map((_, index) => ` ${words.slice(index).join('')}`).join('');
}

function createSearchEntry(name, keywords = '') {
  const text = `${name} ${keywords}`.toLowerCase();
  const words = tokenizeText(text);
  const alternateText = text.replace(
    /[äöü&°]/g,
    character => ALTERNATE_SPELLINGS[character],
  );
  const alternateWords =
    alternateText === text ? [] : tokenizeText(alternateText);
  return {
    joinedName: tokenizeText(name).join(''),
    prefixText: joinWordSuffixes(words) + joinWordSuffixes(alternateWords),
    infixText: words.join(' '),
  };
}

function getSearchEntry(item, createEntry) {
  if (!searchEntries.has(item)) {
    searchEntries.set(item, createEntry(item));
  }
  return searchEntries.get(item);
}

function createFragranceEntry(fragrance) {
  const {name, house} = fragrance;
  const entries = [
    createSearchEntry(name, `${house} ${HOUSE_ALIASES[house] ?? ''}`),
    ...listNotes(fragrance).map(noteName =>
      getSearchEntry(noteName, createSearchEntry),
    ),
  ];
  return {
    joinedName: entries[0].joinedName,
    prefixText: entries.map(entry => entry.prefixText).join(''),
    infixText: entries.map(entry => entry.infixText).join(' '),
  };
}

function matchesTerm({prefixText, infixText}, term) {
  return (
    prefixText.includes(` ${term}`) ||
    (term.length >= MIN_INFIX_LENGTH && infixText.includes(term))
  );
}

function searchItems(items, query, createEntry) {
  if (query.trim() === '') {
    return items;
  }
  const terms = tokenizeText(query);
  if (terms.length === 0) {
    return [];
  }
  const joinedQuery = terms.join('');
  const exactMatches = [];
  const prefixMatches = [];
  const otherMatches = [];
  for (const item of items) {
    const entry = getSearchEntry(item, createEntry);
    if (entry.joinedName === joinedQuery) {
      exactMatches.push(item);
    } else if (entry.joinedName.startsWith(joinedQuery)) {
      prefixMatches.push(item);
    } else if (terms.every(term => matchesTerm(entry, term))) {
      otherMatches.push(item);
    }
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}

/**
 * Returns the fragrances whose name, house or notes have every word of `query`: exact names first, then
 * names that start with it, then the rest, each in input order. A blank query returns them all.
 */
export function searchFragrances(fragrances, query) {
  return searchItems(fragrances, query, createFragranceEntry);
}

/** Does ahead of time the work that the first search of `fragrances` would do. */
export function indexFragrances(fragrances) {
  fragrances.forEach(fragrance =>
    getSearchEntry(fragrance, createFragranceEntry),
  );
}

/** Returns note names, matched and ordered as in `searchFragrances`. */
export function searchNotes(query) {
  return searchItems(NOTE_NAMES, query, createSearchEntry);
}
