import {XMLValidator} from 'fast-xml-parser';
import {
  ANDROID_FILES,
  filterByExtension,
  IOS_FILES,
  listFiles,
  parseSource,
  readPlist,
  readText,
} from './projectFiles';

const PLIST_FILES = filterByExtension(
  IOS_FILES,
  '.plist',
  '.entitlements',
  '.xcprivacy',
);
const XML_FILES = [
  ...PLIST_FILES,
  ...filterByExtension(IOS_FILES, '.storyboard'),
  ...listFiles('ios/Tincture.xcodeproj/xcshareddata/xcschemes'),
  ...filterByExtension(ANDROID_FILES, '.xml'),
];

// The parser recovers from an error with an ERROR node, or with an empty node for a missing token.
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`${node.kind()} at line ${node.range().start.line + 1}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

describe.each([
  ['swift', filterByExtension(IOS_FILES, '.swift')],
  ['kotlin', filterByExtension(ANDROID_FILES, '.kt')],
])('%s', (language, filePaths) => {
  test('the check detects an unclosed brace', () => {
    expect(
      findSyntaxErrors(parseSource(language, 'class Unclosed {')),
    ).not.toEqual([]);
  });

  test.each(filePaths)('%s parses', filePath => {
    const rootNode = parseSource(language, readText(filePath));

    expect(findSyntaxErrors(rootNode)).toEqual([]);
  });
});

test.each(XML_FILES)('%s is well-formed XML', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test.each(PLIST_FILES)('%s is a property list', filePath => {
  expect(Object.keys(readPlist(filePath))).not.toEqual([]);
});
