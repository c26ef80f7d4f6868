import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('tincture');

afterEach(async () => {
  jest.restoreAllMocks();
  await database.clear();
});

test('getItem returns a value that setMany wrote', async () => {
  await createStorage().setMany({'profile.v1': '{"xp":10}'});
  expect(await createStorage().getItem('profile.v1')).toBe('{"xp":10}');
});

test('getItem returns null for a missing key', async () => {
  expect(await createStorage().getItem('profile.v1')).toBeNull();
});

test('getItem rejects when the read fails', async () => {
  jest.spyOn(database, 'getItem').mockRejectedValue(new Error('Row too big'));
  await expect(createStorage().getItem('scans.v1')).rejects.toThrow(
    'Row too big',
  );
});

test('setMany writes all keys in one transaction', async () => {
  const setMany = jest.spyOn(database, 'setMany');
  const valuesByKey = {'profile.v1': '{}', 'scans.v1': '[]'};
  await createStorage().setMany(valuesByKey);
  expect(setMany.mock.calls).toEqual([[valuesByKey]]);
});

test('setMany rejects when the write fails', async () => {
  jest.spyOn(database, 'setMany').mockRejectedValue(new Error('Disk full'));
  await expect(createStorage().setMany({'scans.v1': '[]'})).rejects.toThrow(
    'Disk full',
  );
});
