import {MARKETS} from '../../src/data/shops';
import {createShopLink} from '../../src/domain/shopLinks';
import {tokenizeText} from '../../src/domain/tokenizeText';
import {deriveColorAffinities} from './deriveColors';
import {
  deriveVibeVector,
  rescaleVectors,
  weighNoteGroups,
} from './deriveProfile';
import {validateSources} from './validateSources';

// Compares code units, so that the output does not depend on the machine's locale.
function sortByKey(items, getKey) {
  return [...items].sort((first, second) =>
    getKey(first) < getKey(second) ? -1 : 1,
  );
}

function compileFragrances({records, noteGroups, shopIdsByHouse}) {
  const groupsByNoteName = new Map(
    noteGroups.flatMap(group => group.notes.map(note => [note.name, group])),
  );
  const weightedGroups = records.map(record =>
    weighNoteGroups(record, groupsByNoteName),
  );
  const vibeVectors = rescaleVectors(
    records.map((record, index) =>
      deriveVibeVector(record, weightedGroups[index]),
    ),
  );
  const colorAffinities = deriveColorAffinities(records, weightedGroups);
  // `color` is omitted from the output, where it is colorAffinity[0].
  const fragrances = records.map(({color, ...record}, index) => ({
    ...record,
    currency: MARKETS[record.region].currency,
    shopLinks: shopIdsByHouse[record.house].map(shopId =>
      createShopLink(record, shopId),
    ),
    vibeVector: vibeVectors[index],
    colorAffinity: colorAffinities.get(record.id),
  }));
  return sortByKey(fragrances, fragrance => fragrance.id);
}

function compileLexicon({noteGroups}) {
  const notes = noteGroups.flatMap(group =>
    group.notes.map(note => ({...note, group: group.id})),
  );
  return {
    groups: Object.fromEntries(
      noteGroups.map(({id, family, vibe}) => [id, {family, vibe}]),
    ),
    notes: sortByKey(notes, note => tokenizeText(note.name).join(' ')),
  };
}

/** Returns the contents of fragrances.json and notes.json. Throws if `sources` is invalid. */
export function compileCatalog(sources) {
  validateSources(sources);
  return {
    fragrances: compileFragrances(sources),
    lexicon: compileLexicon(sources),
  };
}
