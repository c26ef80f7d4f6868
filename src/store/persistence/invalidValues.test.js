import {delayMethod} from '../../../dev/testing/serviceFailures';
import {
  createVersion1Driver,
  getSliceName,
  getVersion1SlicesExcept,
  VERSION_1_KEYS,
} from '../../../dev/testing/storeFixtures';
import {resetProgress, selectHasReadFailure} from '../index';
import {STORED_SLICES} from './storedSlices';

describe.each([
  ['corrupt JSON', '{"truncated": [1, 2'],
  ['JSON of the wrong shape', '[{"unexpected": true}]'],
  ['JSON null', 'null'],
])('%s', (_, text) => {
  describe.each(VERSION_1_KEYS)('under %s', key => {
    let app;

    beforeAll(async () => {
      app = createVersion1Driver();
      app.services.storage.values[key] = text;
      await app.restartApp();
    });

    test('is kept under the backup key', () => {
      expect(app.services.storage.values[`${key}.backup`]).toBe(text);
    });

    test('is replaced with a valid value', () => {
      const {schema} = STORED_SLICES[getSliceName(key)];
      const storedValue = JSON.parse(app.services.storage.values[key]);
      expect(schema.safeParse(storedValue).success).toBe(true);
    });

    test('is not a read failure', () => {
      expect(app.select(selectHasReadFailure)).toBe(false);
    });

    test('leaves the other keys intact', () => {
      expect(app.state).toEqual(
        expect.objectContaining(getVersion1SlicesExcept(key)),
      );
    });
  });
});

test('a reset empties the backup of a corrupt key', async () => {
  const app = createVersion1Driver();
  app.services.storage.values['scans.v1'] = '[{"truncated"';
  await app.restartApp();
  app.dispatch(resetProgress());
  await app.advanceTime();
  expect(app.services.storage.values['scans.v1.backup']).toBe('');
});

test('a reset during the write of a backup empties it', async () => {
  const app = createVersion1Driver();
  const {storage} = app.services;
  storage.values['scans.v1'] = '[{"truncated"';
  delayMethod(storage, 'setMany', 100);
  await app.restartApp();
  app.dispatch(resetProgress());
  await app.advanceTime(1000);
  expect(storage.values['scans.v1.backup']).toBe('');
});
