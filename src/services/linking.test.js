import {Linking} from 'react-native';
import {createLinking} from './linking';

const HOME_URL = 'tincture://home';
const SHOP_URL = 'https://example.com/search?q=vetiver';

beforeEach(() => jest.clearAllMocks());

test('openUrl passes the url to Linking', async () => {
  await createLinking().openUrl(SHOP_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(SHOP_URL);
});

test('openUrl rejects when no app handles the url', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(createLinking().openUrl(SHOP_URL)).rejects.toThrow(
    'No Activity found',
  );
});

test('openSettings opens the system settings of the app', async () => {
  await createLinking().openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('subscribeToUrls passes the url of a warm start to the listener', () => {
  const listener = jest.fn();
  createLinking().subscribeToUrls(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({url: HOME_URL});
  expect(listener).toHaveBeenCalledWith(HOME_URL);
});

test('unsubscribe removes the Linking subscription', () => {
  const unsubscribe = createLinking().subscribeToUrls(jest.fn());
  const subscription = Linking.addEventListener.mock.results[0].value;
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});
