import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'csv-parse/sync';

/** Returns the rows of `labels.csv` by file name; the map is empty if `directory` has no such file. */
export function readLabels(directory) {
  const labelsPath = path.join(directory, 'labels.csv');
  if (!existsSync(labelsPath)) {
    return new Map();
  }
  const rows = parse(readFileSync(labelsPath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
  return new Map(
    rows.map(row => [
      row.file,
      {
        scenes: row.scenes.split('|'),
        fittingFamilies: row.fitting_families.split('|'),
        clashingFamilies: row.clashing_families.split('|'),
      },
    ]),
  );
}
