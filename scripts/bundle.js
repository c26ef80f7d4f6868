import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {findBundleErrors} from './lib/findBundleErrors';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const BUNDLE_NAMES = {ios: 'main.jsbundle', android: 'index.android.bundle'};
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// -output-source-map moves the debug information out of the bytecode. Gradle
// always passes it, and Xcode does when SOURCEMAP_FILE is set.
const HERMESC_OPTIONS = ['-O', '-w', '-emit-binary', '-output-source-map'];

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

// The options are those of a release build in Xcode and Gradle.
function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, BUNDLE_NAMES[platform]);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(
    require.resolve(
      `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    ),
    [...HERMESC_OPTIONS, '-out', bytecodePath, bundlePath],
  );

  const {sections} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  return {
    sourcePaths: sources.map(source =>
      path.relative(PROJECT_DIRECTORY, source),
    ),
    bundleBytes: statSync(bundlePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

for (const platform of Object.keys(BUNDLE_NAMES)) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${bundle.sourcePaths.length} modules, ` +
      `${formatMegabytes(bundle.bundleBytes)} of JavaScript, ` +
      `${formatMegabytes(bundle.bytecodeBytes)} of bytecode`,
  );
  for (const error of findBundleErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
