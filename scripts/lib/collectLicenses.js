import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

// The other dependencies of react-native are build tools, which don't ship.
const REACT_NATIVE_RUNTIME_DEPENDENCIES = [
  '@babel/runtime',
  'memoize-one',
  'metro-runtime',
  'nullthrows',
  'promise',
  'regenerator-runtime',
  'scheduler',
  'stacktrace-parser',
  'whatwg-fetch',
];

const FONT_NAMES = ['Fraunces', 'Inter'];

const APACHE_NOTICES = {
  'Material Design Icons': 'Icon font by Pictogrammers.',
  'Scene model':
    'Modified from EfficientNet-Lite0, copyright The TensorFlow Authors.',
  'TensorFlow Lite': 'Copyright The TensorFlow Authors.',
};

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that each paragraph reflows on a phone. */
function readParagraphs(directory, filePath) {
  return readFileSync(path.join(directory, filePath), 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function findPackageDirectory(name, fromDirectory) {
  const directory = path.join(fromDirectory, 'node_modules', name);
  return existsSync(directory) || fromDirectory === PROJECT_DIRECTORY
    ? directory
    : findPackageDirectory(name, path.dirname(fromDirectory));
}

function listDependencyDirectories(directory) {
  const {name, dependencies = {}} = readManifest(directory);
  const dependencyNames =
    name === 'react-native'
      ? REACT_NATIVE_RUNTIME_DEPENDENCIES
      : Object.keys(dependencies);
  return dependencyNames
    .filter(dependencyName => !dependencyName.startsWith('@types/'))
    .map(dependencyName => findPackageDirectory(dependencyName, directory));
}

function readPackageLicense(directory) {
  const {name, license} = readManifest(directory);
  const fileName = readdirSync(directory).find(entry =>
    /^license/i.test(entry),
  );
  const text = fileName
    ? readParagraphs(directory, fileName)
    : `Published under the ${license} license. Copyright the authors of ${name}.`;
  return {name, license, text};
}

function collectPackageLicenses() {
  const directories = new Set(listDependencyDirectories(PROJECT_DIRECTORY));
  const licensesByName = new Map();
  // Iterating a Set also visits the entries that the loop adds.
  for (const directory of directories) {
    const packageLicense = readPackageLicense(directory);
    licensesByName.set(packageLicense.name, packageLicense);
    listDependencyDirectories(directory).forEach(entry =>
      directories.add(entry),
    );
  }
  return [...licensesByName.keys()]
    .sort()
    .map(name => licensesByName.get(name));
}

/** Returns `{name, license, text}` for each bundled asset and run-time package. */
export function collectLicenses() {
  const apacheText = readParagraphs(
    PROJECT_DIRECTORY,
    'assets/licenses/Apache-2.0.txt',
  );
  return [
    ...FONT_NAMES.map(name => ({
      name,
      license: 'OFL-1.1',
      text: readParagraphs(
        PROJECT_DIRECTORY,
        `assets/fonts/${name}-LICENSE.txt`,
      ),
    })),
    ...Object.entries(APACHE_NOTICES).map(([name, notice]) => ({
      name,
      license: 'Apache-2.0',
      text: `${notice}\n\n${apacheText}`,
    })),
    ...collectPackageLicenses(),
  ];
}
