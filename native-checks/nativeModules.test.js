// No compiler compares JavaScript, Objective-C, Swift and Kotlin, so a mismatch would fail on a phone.
import {findCaptures, parseSource, readText} from './projectFiles';

const IOS_DIRECTORY = 'ios/Tincture/Modules';
const ANDROID_DIRECTORY = 'android/app/src/main/java/app/tincture';

// NativeEventEmitter calls these. On iOS, RCTEventEmitter implements them.
const EVENT_EMITTER_METHODS = ['addListener', 'removeListeners'];

/** The three readers of methods return {methodName: count of JavaScript arguments}. */
function readAdapterMethods(source, moduleName) {
  const calls = parseSource('JavaScript', source).findAll(
    `${moduleName}.$METHOD($$$ARGUMENTS)`,
  );
  return Object.fromEntries(
    calls.map(call => [
      call.getMatch('METHOD').text(),
      call.getMultipleMatches('ARGUMENTS').filter(node => node.isNamed())
        .length,
    ]),
  );
}

function readKotlinMethods(source) {
  const declarations = source.matchAll(
    /@ReactMethod(?:\(.+\))?\s+fun (\w+)\(([^)]*)\)/g,
  );
  return Object.fromEntries(
    [...declarations]
      .filter(([, name]) => !EVENT_EMITTER_METHODS.includes(name))
      .map(([, name, parameters]) => [
        name,
        findCaptures(parameters, /(\w+): (?!Promise)/g).length,
      ]),
  );
}

function readObjectiveCMethods(signatures) {
  return Object.fromEntries(
    signatures.map(signature => [
      signature.split(':')[0],
      findCaptures(signature, /(\w+):\((?!RCTPromise)/g).length,
    ]),
  );
}

function listExportedSignatures(moduleName) {
  const declaration = readText(`${IOS_DIRECTORY}/ModuleExports.m`)
    .split('@end')
    .find(block => block.includes(`RCT_EXTERN_MODULE(${moduleName},`));
  return findCaptures(declaration, /_METHOD\((.+?)\)$/gms);
}

describe.each([
  ['Billing', 'billing', 'billing'],
  ['Clock', 'clock', 'clock'],
  ['WidgetBridge', 'widgetBridge', 'widgets'],
])('Tincture%s', (baseName, adapterName, kotlinPackage) => {
  const moduleName = `Tincture${baseName}`;
  const className = `${baseName}Module`;
  const adapterSource = readText(`src/services/${adapterName}.js`);
  const swiftSource = readText(`${IOS_DIRECTORY}/${className}.swift`);
  const kotlinSource = readText(
    `${ANDROID_DIRECTORY}/${kotlinPackage}/${className}.kt`,
  );
  const adapterMethods = readAdapterMethods(adapterSource, moduleName);
  const signatures = listExportedSignatures(moduleName);

  test('is the name of the Swift class', () => {
    expect(swiftSource).toContain(`@objc(${moduleName})\nfinal class`);
  });

  test('is the name of the Kotlin module', () => {
    expect(kotlinSource).toContain(`const val NAME = "${moduleName}"`);
  });

  test('exports the methods that the adapter calls on iOS', () => {
    expect(readObjectiveCMethods(signatures)).toEqual(adapterMethods);
  });

  test('exports the methods that the adapter calls on Android', () => {
    expect(readKotlinMethods(kotlinSource)).toEqual(adapterMethods);
  });

  test('implements each exported selector in Swift', () => {
    const selectors = signatures.map(signature =>
      findCaptures(signature, /(\w+:)/g).join(''),
    );

    expect(findCaptures(swiftSource, /@objc\((.+:)\)/g)).toEqual(selectors);
  });

  test('uses the same event names in all three languages', () => {
    const eventPattern = /event = ['"](\w+)['"]/gi;
    const expectedNames = findCaptures(adapterSource, eventPattern);

    expect(findCaptures(swiftSource, eventPattern)).toEqual(expectedNames);
    expect(findCaptures(kotlinSource, eventPattern)).toEqual(expectedNames);
  });

  test('is declared and created by TincturePackage', () => {
    const packageSource = readText(`${ANDROID_DIRECTORY}/TincturePackage.kt`);

    expect(packageSource).toContain(`${className}.NAME to ${className}::`);
    expect(packageSource).toContain(`${className}.NAME -> ${className}(`);
  });
});

test('MainApplication registers TincturePackage', () => {
  expect(readText(`${ANDROID_DIRECTORY}/MainApplication.kt`)).toContain(
    'TincturePackage()',
  );
});
