import {serializeCalls} from './serializeCalls';

test('a call starts after the previous call has ended', async () => {
  const events = [];
  const runTask = serializeCalls(async taskName => {
    events.push(`start ${taskName}`);
    await new Promise(resolve => setImmediate(resolve));
    events.push(`end ${taskName}`);
  });
  await Promise.all([runTask('a'), runTask('b')]);
  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a rejection reaches only its own caller', async () => {
  const error = new Error('Task failed');
  const runTask = serializeCalls(
    jest.fn().mockRejectedValueOnce(error).mockResolvedValueOnce('result'),
  );
  expect(await Promise.allSettled([runTask(), runTask()])).toEqual([
    {status: 'rejected', reason: error},
    {status: 'fulfilled', value: 'result'},
  ]);
});
