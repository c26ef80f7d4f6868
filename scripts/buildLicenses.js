import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {collectLicenses} from './lib/collectLicenses';

const OUTPUT_PATH = path.join(__dirname, '../src/data/licenses.json');

const licenses = collectLicenses();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licenses.`);
