import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {compileCatalog} from './catalog/compileCatalog';
import {readSources} from './catalog/readSources';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/data');

// One item a line keeps the files small and their diffs readable.
function serializeArray(items) {
  return `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;
}

const {fragrances, lexicon} = compileCatalog(readSources());
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'fragrances.json'),
  `${serializeArray(fragrances)}\n`,
);
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'notes.json'),
  `{"groups":${JSON.stringify(lexicon.groups)},\n"notes":${serializeArray(lexicon.notes)}}\n`,
);
console.log(
  `Wrote ${fragrances.length} fragrances and ${lexicon.notes.length} notes.`,
);
