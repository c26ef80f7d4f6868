import {dependencies} from '../../package.json';
import licenses from '../../src/data/licenses.json';
import {collectLicenses} from './collectLicenses';

test('licenses.json equals the output of `npm run build:licenses`', () => {
  expect(licenses).toEqual(collectLicenses());
});

test('licenses.json lists every run-time dependency', () => {
  expect(licenses.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('every entry has a license and a text', () => {
  expect(licenses.filter(({license, text}) => !license || !text)).toEqual([]);
});
