import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ARCHETYPES} from '../src/data/archetypes';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

let directory;
let jsonEntries;

function runEvaluate(...options) {
  return execFileSync(
    process.execPath,
    ['-r', '@babel/register', 'scripts/evaluate.js', directory, ...options],
    {cwd: PROJECT_DIRECTORY, encoding: 'utf8', stdio: 'pipe'},
  );
}

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tincture-evaluate-'));
  copyFileSync(
    path.join(PROJECT_DIRECTORY, 'dev/samples/forest.jpg'),
    path.join(directory, 'forest.jpg'),
  );
  writeFileSync(path.join(directory, 'text.jpg'), 'not an image');
  writeFileSync(
    path.join(directory, 'labels.csv'),
    'file,scenes,fitting_families,clashing_families\nforest.jpg,forest,green|woody,gourmand\n',
  );
  jsonEntries = JSON.parse(runEvaluate('--json'));
});

afterAll(() => rmSync(directory, {recursive: true}));

test('evaluate --json lists five matches for each archetype', () => {
  const expectedMatches = Array(5).fill({
    fragranceId: expect.any(String),
    vibeScore: expect.any(Number),
  });
  expect(jsonEntries[0].matches).toEqual(
    Object.fromEntries(
      Object.keys(ARCHETYPES).map(id => [id, expectedMatches]),
    ),
  );
});

test('evaluate --json reports an unreadable file', () => {
  expect(jsonEntries[1]).toMatchObject({
    file: 'text.jpg',
    error: expect.any(String),
  });
});

test('evaluate prints the figures when the directory has labels.csv', () => {
  expect(runEvaluate()).toMatch(/main family clashes +0\.0%/);
});
