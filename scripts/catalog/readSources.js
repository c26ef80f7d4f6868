import {readFileSync} from 'node:fs';
import path from 'node:path';
import {FAMILIES, REGIONS} from '../../src/data/taxonomy';

const SOURCE_DIRECTORY = path.join(__dirname, '../../catalog');

function readJson(relativePath) {
  return JSON.parse(
    readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8'),
  );
}

/** Reads catalog/. A record's `region` and a note group's `family` come from their file names. */
export function readSources() {
  return {
    records: REGIONS.flatMap(region =>
      readJson(`regions/${region.toLowerCase()}.json`).map(record => ({
        ...record,
        region,
      })),
    ),
    noteGroups: FAMILIES.flatMap(family =>
      readJson(`lexicon/${family}.json`).map(group => ({...group, family})),
    ),
    shopIdsByHouse: readJson('houseShops.json'),
  };
}
