import {AppState} from 'react-native';
import {createAppLifecycle} from './appLifecycle';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('a change to %s calls the listener %i times', (appState, callCount) => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(appState);
  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('unsubscribe removes the AppState subscription', () => {
  const unsubscribe = createAppLifecycle().subscribeToForeground(jest.fn());
  const subscription = AppState.addEventListener.mock.results[0].value;
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});
