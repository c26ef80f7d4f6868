import {NativeModules} from 'react-native';
import {createWidgetBridge} from './widgetBridge';

const SNAPSHOT = {
  entries: [{date: '2027-06-07', dailyName: "Terre d'Hermès", streak: 4}],
};

test('writeSnapshot passes the snapshot to the native module as JSON', async () => {
  const writeSnapshot = jest.fn().mockResolvedValue(null);
  NativeModules.TinctureWidgetBridge = {writeSnapshot};

  await createWidgetBridge().writeSnapshot(SNAPSHOT);

  expect(JSON.parse(writeSnapshot.mock.lastCall[0])).toEqual(SNAPSHOT);
});

test('writeSnapshot rejects when the native write fails', async () => {
  const writeSnapshot = jest.fn().mockRejectedValue(new Error('write failed'));
  NativeModules.TinctureWidgetBridge = {writeSnapshot};

  await expect(createWidgetBridge().writeSnapshot(SNAPSHOT)).rejects.toThrow(
    'write failed',
  );
});
