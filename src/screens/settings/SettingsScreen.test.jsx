import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderHome,
} from '../../../dev/testing/renderApp';
import {
  createPendingPromise,
  createRejectedPromise,
} from '../../../dev/testing/serviceFailures';

async function renderSettings(options) {
  const services = await renderHome(options);
  await pressButton('Settings');
  return services;
}

test('the reminder is scheduled at the picked time', async () => {
  const {notifier} = await renderSettings();
  await pressControl('switch', 'Daily reminder');

  await pressButton(/^Reminder time/);
  await pressControl('radio', 'Time of day AM');
  await pressControl('radio', 'Hour 7');
  await pressControl('radio', 'Minute 45');
  await pressButton('Set to 7:45 AM');

  expect(notifier.scheduledTimes[0].timestamp).toBe(
    Date.parse('2027-06-08T07:45:00Z'),
  );
});

test('switching the reminder off cancels it', async () => {
  const {notifier} = await renderSettings();
  await pressControl('switch', 'Daily reminder');

  await pressControl('switch', 'Daily reminder');

  expect(notifier.scheduledTimes).toEqual([]);
});

test('a denied notification permission shows a hint', async () => {
  const {notifier} = await renderSettings();
  notifier.isPermissionGranted = false;

  await pressControl('switch', 'Daily reminder');

  expect(
    screen.getByText('Notifications are off for Tincture'),
  ).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const {billing} = await renderSettings({isPro: true});

  await pressButton('Manage subscription');

  expect(billing.managementOpenCount).toBe(1);
});

test('a subscription page that fails to open shows a toast', async () => {
  const {billing} = await renderSettings();
  billing.openSubscriptionManagement = createRejectedPromise;

  await pressButton('Manage subscription');

  expect(
    screen.getByText("Couldn't open your subscriptions"),
  ).toBeOnTheScreen();
});

test('Manage subscription stays enabled while its page hangs', async () => {
  const {billing} = await renderSettings();
  billing.openSubscriptionManagement = createPendingPromise;

  await pressButton('Manage subscription');

  expect(
    screen.getByRole('button', {name: 'Manage subscription'}),
  ).toBeEnabled();
});

test('a cancelled reset keeps the scans', async () => {
  await renderSettings({photoNames: ['beach']});
  await pressButton('Reset progress');

  await pressButton('Cancel');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: /^Open scan/})).toBeOnTheScreen();
});

test('a confirmed reset opens the quiz', async () => {
  await renderHome({photoNames: ['beach']});
  await pressControl('tab', 'Passport');
  await pressControl('tab', 'Home');
  await pressButton('Settings');
  await pressButton('Reset progress');

  await pressButton('Reset everything');

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
});

test('a license opens with its text', async () => {
  await renderSettings();
  await pressButton('Licenses');

  await pressButton(/^Fraunces/);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
