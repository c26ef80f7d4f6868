// Readers for the native projects. Paths are relative to the repository root.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {parse as parsePlist} from 'plist';

registerDynamicLanguage({kotlin, swift});

export const ROOT_DIRECTORY = path.join(__dirname, '..');

// Listed by name because `pod install` and Xcode add other directories to ios/.
export const IOS_FILES = ['Shared', 'Tincture', 'TinctureWidgets'].flatMap(
  directory => listFiles(`ios/${directory}`),
);
export const ANDROID_FILES = listFiles('android/app/src');

export function listFiles(directory) {
  const options = {recursive: true, withFileTypes: true};
  return readdirSync(path.join(ROOT_DIRECTORY, directory), options)
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .map(entry => path.join(entry.parentPath, entry.name))
    .map(filePath => path.relative(ROOT_DIRECTORY, filePath));
}

export function filterByExtension(filePaths, ...extensions) {
  return filePaths.filter(filePath =>
    extensions.includes(path.extname(filePath)),
  );
}

export function readText(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

export function readPlist(filePath) {
  return parsePlist(readText(filePath));
}

/** Returns the root syntax node of `source`. `language` is 'swift', 'kotlin' or 'JavaScript'. */
export function parseSource(language, source) {
  return parse(language, source).root();
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
