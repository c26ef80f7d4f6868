import {existsSync} from 'node:fs';
import path from 'node:path';
import {XcodeProject} from '@bacons/xcode';
import {name as appName} from '../app.json';
import {version} from '../package.json';
import {PRODUCT_IDS} from '../src/data/plans';
import {
  filterByExtension,
  findCaptures,
  IOS_FILES,
  listFiles,
  readPlist,
  readText,
  ROOT_DIRECTORY,
} from './projectFiles';

// The pod of the icon library copies this font into the app.
const ICON_FONT = 'MaterialDesignIcons.ttf';
const PLUG_INS_DIRECTORY_SPEC = 13;

const project = XcodeProject.open(
  path.join(ROOT_DIRECTORY, 'ios/Tincture.xcodeproj/project.pbxproj'),
);

function getTarget(targetName) {
  return project.rootObject.props.targets.find(
    target => target.props.name === targetName,
  );
}

function getBuildPhase(targetName, phaseType) {
  return getTarget(targetName).props.buildPhases.find(
    phase => phase.isa === phaseType,
  );
}

function listPhaseFiles(targetName, phaseType) {
  return getBuildPhase(targetName, phaseType).props.files.map(buildFile =>
    path.relative(ROOT_DIRECTORY, buildFile.props.fileRef.getRealPath()),
  );
}

function listFontNames(filePaths) {
  return filterByExtension(filePaths, '.ttf').map(filePath =>
    path.basename(filePath),
  );
}

describe.each([
  ['Tincture', 'app.tincture', [ICON_FONT]],
  ['TinctureWidgets', 'app.tincture.widgets', []],
])('target %s', (targetName, bundleId, podFonts) => {
  const directory = `ios/${targetName}`;
  const filePaths = [...listFiles(directory), ...listFiles('ios/Shared')];
  const sources = listPhaseFiles(targetName, 'PBXSourcesBuildPhase');
  const resources = listPhaseFiles(targetName, 'PBXResourcesBuildPhase');

  test('compiles exactly its own and the shared sources', () => {
    const expectedSources = filterByExtension(filePaths, '.swift', '.m');

    expect(new Set(sources)).toEqual(new Set(expectedSources));
  });

  test.each(resources)('resource %s exists', filePath => {
    expect(existsSync(path.join(ROOT_DIRECTORY, filePath))).toBe(true);
  });

  test.each(['Debug', 'Release'])('%s sets its identity', configurationName => {
    const {buildConfigurationList} = getTarget(targetName).props;
    const configuration = buildConfigurationList.props.buildConfigurations.find(
      ({props}) => props.name === configurationName,
    );

    expect(configuration.props.buildSettings).toMatchObject({
      CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`,
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
    });
  });

  test('is entitled to the app group of the snapshot', () => {
    const entitlements = readPlist(`${directory}/${targetName}.entitlements`);
    const storageSource = readText('ios/Shared/SnapshotStorage.swift');

    expect(entitlements['com.apple.security.application-groups']).toEqual(
      findCaptures(storageSource, /appGroupId = "(.+)"/g),
    );
  });

  test('bundles a privacy manifest with the app group reason', () => {
    const [manifestPath] = filterByExtension(resources, '.xcprivacy');

    expect(readPlist(manifestPath).NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });

  test('registers exactly the fonts that it bundles', () => {
    const {UIAppFonts} = readPlist(`${directory}/Info.plist`);

    expect(new Set(UIAppFonts)).toEqual(
      new Set([...listFontNames(resources), ...podFonts]),
    );
  });

  test('has each color and image that it names', () => {
    const source = filterByExtension(filePaths, '.swift', '.storyboard')
      .map(readText)
      .join('\n');
    const usedNames = findCaptures(
      source,
      /(?:Color\(|Image\(|named: | image=)"(\w+)"/g,
    );
    const assetNames = findCaptures(
      filePaths.join('\n'),
      /(\w+)\.(?:colorset|imageset)/g,
    );

    expect(new Set(usedNames)).toEqual(new Set(assetNames));
  });
});

test('the app depends on the widget extension', () => {
  const dependencyNames = getTarget('Tincture').props.dependencies.map(
    dependency => dependency.props.target.props.name,
  );

  expect(dependencyNames).toEqual(['TinctureWidgets']);
});

test('the app embeds the widget extension', () => {
  const {dstSubfolderSpec, files} = getBuildPhase(
    'Tincture',
    'PBXCopyFilesBuildPhase',
  ).props;

  expect(dstSubfolderSpec).toBe(PLUG_INS_DIRECTORY_SPEC);
  expect(files.map(buildFile => buildFile.props.fileRef.uuid)).toEqual([
    getTarget('TinctureWidgets').props.productReference.uuid,
  ]);
});

test('the app registers every font in assets/fonts', () => {
  expect(readPlist('ios/Tincture/Info.plist').UIAppFonts).toEqual(
    expect.arrayContaining(listFontNames(listFiles('assets/fonts'))),
  );
});

test('the widgets use exactly the fonts that they register', () => {
  const themeSource = readText('ios/TinctureWidgets/Theme.swift');
  const fontNames = findCaptures(themeSource, /Font\.custom\("(.+?)"/g);

  expect(new Set(fontNames.map(fontName => `${fontName}.ttf`))).toEqual(
    new Set(readPlist('ios/TinctureWidgets/Info.plist').UIAppFonts),
  );
});

test('every image that an asset catalog lists exists', () => {
  const listedPaths = filterByExtension(IOS_FILES, '.json').flatMap(filePath =>
    (JSON.parse(readText(filePath)).images ?? [])
      .filter(image => image.filename)
      .map(image => path.join(path.dirname(filePath), image.filename)),
  );

  expect(new Set(listedPaths)).toEqual(
    new Set(filterByExtension(IOS_FILES, '.png')),
  );
});

test('the app describes only the permissions that it uses', () => {
  const usageKeys = Object.keys(readPlist('ios/Tincture/Info.plist')).filter(
    key => key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the app handles the URL scheme that the widgets open', () => {
  const [urlType] = readPlist('ios/Tincture/Info.plist').CFBundleURLTypes;
  const source = readText('ios/TinctureWidgets/TinctureWidgetBundle.swift');

  expect(urlType.CFBundleURLSchemes).toEqual(
    findCaptures(source, /"(\w+):\/\/home"/g),
  );
});

test('the scene starts the component named in app.json', () => {
  expect(readText('ios/Tincture/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the scene uses the root view controller that applies StatusBar', () => {
  expect(readText('ios/Tincture/SceneDelegate.swift')).toMatch(
    /func createRootViewController\(\).+\s+RootViewController\(\)/,
  );
});

test('MARKETING_VERSION equals the package version', () => {
  expect(readText('ios/Project.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}\n`,
  );
});

test('the StoreKit configuration sells exactly PRODUCT_IDS', () => {
  const {products, subscriptionGroups} = JSON.parse(
    readText('ios/Tincture.storekit'),
  );
  const productIds = [...subscriptionGroups[0].subscriptions, ...products].map(
    product => product.productID,
  );

  expect(new Set(productIds)).toEqual(new Set(Object.values(PRODUCT_IDS)));
});
