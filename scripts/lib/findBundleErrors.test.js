import path from 'node:path';
import {findBundleErrors, MAX_BYTECODE_BYTES} from './findBundleErrors';

const VALID_BUNDLE = {
  sourcePaths: [
    'index.js',
    path.normalize('node_modules/library/dev/index.js'),
  ],
  bytecodeBytes: MAX_BYTECODE_BYTES,
};

test('findBundleErrors accepts a bundle at the size limit', () => {
  expect(findBundleErrors(VALID_BUNDLE)).toEqual([]);
});

test('findBundleErrors names a source from dev/', () => {
  const sourcePaths = [path.normalize('dev/fakes/FakeBilling.js')];
  expect(findBundleErrors({...VALID_BUNDLE, sourcePaths})).toEqual([
    expect.stringContaining('FakeBilling.js'),
  ]);
});

test('findBundleErrors reports bytecode over the size limit', () => {
  const bytecodeBytes = MAX_BYTECODE_BYTES + 1;
  expect(findBundleErrors({...VALID_BUNDLE, bytecodeBytes})).toEqual([
    expect.stringContaining(`got ${bytecodeBytes}`),
  ]);
});
