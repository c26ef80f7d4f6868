import * as z from 'zod/mini';
import {MemoryStorage} from '../../../dev/fakes/MemoryStorage';
import {readSlice} from './readSlice';

const VERSION_3_DEFINITION = {
  reducer: (counter = {total: 0}) => counter,
  schema: z.object({total: z.number()}),
  migrations: [count => ({count}), ({count}) => ({total: count})],
};

const readCounter = storedValues =>
  readSlice(new MemoryStorage(storedValues), 'counter', VERSION_3_DEFINITION);

test('a missing key gives the default value', async () => {
  expect(await readCounter({})).toEqual({value: {total: 0}, backup: null});
});

test('a version 1 value passes through every migration', async () => {
  const {value} = await readCounter({'counter.v1': '7'});
  expect(value).toEqual({total: 7});
});

test('the newest stored version is used', async () => {
  const {value} = await readCounter({
    'counter.v1': '7',
    'counter.v2': '{"count": 8}',
  });
  expect(value).toEqual({total: 8});
});

test('a value that a migration throws on gives the default and a backup', async () => {
  expect(await readCounter({'counter.v2': 'null'})).toEqual({
    value: {total: 0},
    backup: {'counter.v2.backup': 'null'},
  });
});
