import {existsSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {name as appName} from '../app.json';
import {dependencies} from '../package.json';
import {
  ANDROID_FILES,
  filterByExtension,
  findCaptures,
  listFiles,
  readText,
  ROOT_DIRECTORY,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/tincture`;
const KOTLIN_FILES = filterByExtension(ANDROID_FILES, '.kt');
const REPEATED_TAGS = [
  'activity',
  'intent-filter',
  'receiver',
  'uses-permission',
];
// A launcher shows "Can't load widget" for a view class that RemoteViews does not support.
const REMOTE_VIEW_CLASSES = [
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'TextView',
];

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: tagName => REPEATED_TAGS.includes(tagName),
});

function readManifest(directory) {
  return xmlParser.parse(readText(`${directory}/AndroidManifest.xml`)).manifest;
}

function listNames(elements = []) {
  return elements.map(element => element['android:name']);
}

function findResourceIds(text, pattern) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

/** Returns ids such as "string/app_name". */
function listDefinedResources(filePath) {
  const {dir, name, ext} = path.parse(filePath);
  const [type] = path.basename(dir).split('-');
  const text = ext === '.xml' ? readText(filePath) : '';
  return type === 'values'
    ? findResourceIds(text, /<(color|dimen|string|style) name="(.+?)"/g)
    : [`${type}/${name}`, ...findResourceIds(text, /"@\+(id)\/(\w+)"/g)];
}

function listClassNames(filePath) {
  const source = readText(filePath);
  const [packageName] = findCaptures(source, /^package (.+)$/gm);
  return findCaptures(source, /^class (\w+)/gm).map(
    className => `${packageName}.${className}`,
  );
}

const manifest = readManifest(MAIN_DIRECTORY);
const {application} = manifest;

describe('resources', () => {
  const definedIds = listFiles(`${MAIN_DIRECTORY}/res`).flatMap(
    listDefinedResources,
  );
  const xmlSource = filterByExtension(ANDROID_FILES, '.xml')
    .map(readText)
    .join('\n');
  const kotlinSource = KOTLIN_FILES.map(readText).join('\n');
  const referencedIds = new Set([
    // AppCompat defines the names that start with "abc_".
    ...findResourceIds(xmlSource, /@(\w+)\/(?!abc_)([\w.]+)/g),
    ...findResourceIds(kotlinSource, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
  ]);

  test.each([...referencedIds])('%s is defined', resourceId => {
    expect(definedIds).toContain(resourceId);
  });

  test('the small icon of the reminders is defined', () => {
    const notifierSource = readText('src/services/notifier.js');
    const [iconName] = findCaptures(notifierSource, /smallIcon: '(\w+)'/g);

    expect(definedIds).toContain(`drawable/${iconName}`);
  });
});

test.each(
  listNames([application, ...application.activity, ...application.receiver]),
)('the manifest class %s exists', relativeName => {
  expect(KOTLIN_FILES.flatMap(listClassNames)).toContain(
    `app.tincture${relativeName}`,
  );
});

test.each(listFiles(`${MAIN_DIRECTORY}/res/layout`))(
  '%s uses only views that RemoteViews supports',
  filePath => {
    expect(REMOTE_VIEW_CLASSES).toEqual(
      expect.arrayContaining(findCaptures(readText(filePath), /<([\w.]+)/g)),
    );
  },
);

test('the manifest requests only the permissions that the app uses', () => {
  const requestedPermissions = manifest['uses-permission'].filter(
    permission => permission['tools:node'] !== 'remove',
  );

  expect(listNames(requestedPermissions)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.INTERNET',
  ]);
});

test('the manifest keeps or removes each permission in a library manifest', () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main`)
    .filter(directory =>
      existsSync(path.join(ROOT_DIRECTORY, directory, 'AndroidManifest.xml')),
    )
    .flatMap(directory =>
      listNames(readManifest(directory)['uses-permission']),
    );

  expect(listNames(manifest['uses-permission'])).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('release builds have no INTERNET permission', () => {
  expect(readManifest('android/app/src/release')['uses-permission']).toEqual([
    {'android:name': 'android.permission.INTERNET', 'tools:node': 'remove'},
  ]);
});

test('cloud backup is off', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('the activity handles the URL scheme that the widgets open', () => {
  const schemes = application.activity[0]['intent-filter'].flatMap(
    filter => filter.data?.['android:scheme'] ?? [],
  );
  const source = readText(`${PACKAGE_DIRECTORY}/widgets/WidgetViews.kt`);

  expect(schemes).toEqual(findCaptures(source, /"(\w+):\/\/home"/g));
});

test('the activity starts the component named in app.json', () => {
  expect(readText(`${PACKAGE_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});
