import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter} from 'react-native';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {
  createUserServices,
  emitEvent,
  pressButton,
  pressControl,
  renderApp,
  renderHome,
} from '../dev/testing/renderApp';
import * as formatting from './domain/formatting';

function emitFooterLayout(height) {
  fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: {layout: {height}},
  });
}

function getToastOffset() {
  return screen.getByTestId('toast').props.style.bottom;
}

// AccessibilityInfo is one mock for the whole file.
beforeEach(() => jest.clearAllMocks());

test("a widget's link opens Home from any screen", async () => {
  const {linking} = await renderHome({photoNames: ['beach']});
  await pressControl('tab', 'Wardrobe');
  await pressButton('Scan a photo');

  await emitEvent(() => linking.emitUrl('tincture://home'));

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test("a widget's link does not bypass the quiz", async () => {
  const {linking} = await renderApp(createFakeServices());

  await emitEvent(() => linking.emitUrl('tincture://home'));

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
});

test('Retry on the storage banner restores the stored data', async () => {
  const services = await createUserServices({photoNames: ['beach']});
  const getItem = jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValue(new Error('Read failed'));
  await renderApp(services);
  getItem.mockRestore();

  await pressButton('Retry');

  expect(screen.getByText('2 matches left')).toBeOnTheScreen();
});

test('a render error shows a screen that leads back to Home', async () => {
  const {locale} = await renderHome();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  locale.isFailing = true;
  await pressButton('Settings');
  consoleError.mockRestore();

  await pressButton('Back to Home');

  expect(screen.getByText('3 matches left')).toBeOnTheScreen();
});

test('the other tabs are mounted before their first visit', async () => {
  await renderHome();

  expect(
    screen.getByText('Scent Passport', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('the hidden tabs announce nothing to the screen reader', async () => {
  await renderHome();

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).not.toHaveBeenCalled();
});

test('a toast is positioned above the keyboard', async () => {
  await renderHome();
  await pressButton('Settings');
  await pressButton('Restore purchases');

  await emitEvent(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}),
  );

  expect(getToastOffset()).toBeGreaterThan(300);
});

test("a toast is positioned above the Paywall's footer", async () => {
  await renderHome();
  await pressButton('Settings');
  await pressButton(/^Free plan/);
  emitFooterLayout(200);

  await pressButton('Restore');

  expect(getToastOffset()).toBeGreaterThan(200);
});

test('a toast ignores the footer of a screen without focus', async () => {
  await renderHome();
  await pressButton('Settings');
  await pressButton(/^Free plan/);
  emitFooterLayout(200);
  await pressButton('Restore');

  await pressControl('link', 'Terms');

  expect(getToastOffset()).toBeLessThan(200);
});

test("Android's back button closes a sheet", async () => {
  await renderHome();
  await pressButton('Settings');
  await pressButton('Reset progress');

  await emitEvent(() =>
    fireEvent(screen.getByTestId('bottom-sheet'), 'requestClose'),
  );

  expect(screen.queryByText('Reset your progress?')).toBeNull();
});

test('a toast is announced to the screen reader', async () => {
  await renderHome();
  await pressButton('Settings');

  await pressButton('Restore purchases');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('No purchases to restore', {queue: true});
});

test("a widget's link closes an open sheet", async () => {
  const {linking} = await renderHome();
  await pressControl('tab', 'Atlas');
  await pressButton(/^Not found yet/);

  await emitEvent(() => linking.emitUrl('tincture://home'));

  expect(
    screen.queryByTestId('bottom-sheet', {includeHiddenElements: true}),
  ).toBeNull();
});

describe('a render error in the Passport tab', () => {
  let formatNumber;
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    formatNumber = jest.spyOn(formatting, 'formatNumber');
    formatNumber.mockImplementation(() => {
      throw new Error('Injected failure');
    });
    await renderHome();
  });

  afterEach(() => {
    formatNumber.mockRestore();
    consoleError.mockRestore();
  });

  test('does not block Home', () => {
    expect(screen.getByText('3 matches left')).toBeOnTheScreen();
  });

  test('can be retried in that tab', async () => {
    await pressControl('tab', 'Passport');
    formatNumber.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('Scent Novice')).toBeOnTheScreen();
  });
});
