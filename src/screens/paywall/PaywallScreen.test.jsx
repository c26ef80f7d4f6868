import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  emitEvent,
  pressButton,
  pressControl,
  renderHome,
} from '../../../dev/testing/renderApp';
import {createPendingPromise} from '../../../dev/testing/serviceFailures';
import {FRAGRANCES} from '../../data/catalog';
import {PRODUCT_IDS} from '../../data/plans';

const TRIAL_LABEL = 'Start 7-day free trial';

async function renderPaywall(billingFields) {
  const services = await renderHome();
  Object.assign(services.billing, billingFields);
  await pressButton('Settings');
  await pressButton(/^Free plan/);
  return services;
}

async function purchaseFromLockedMatches() {
  await renderHome({photoNames: ['night']});
  await pressButton(/^Open scan/);
  await pressButton('See all 5 with Pro');
  await pressButton(TRIAL_LABEL);
}

test('nothing can be bought while the plans load', async () => {
  await renderPaywall({outcome: 'slow'});

  expect(screen.getByRole('button', {name: 'Loading plans'})).toBeDisabled();
});

test("the four plans show the store's prices and trials", async () => {
  await renderPaywall();

  expect(
    screen.getAllByRole('radio').map(plan => plan.props.accessibilityLabel),
  ).toEqual([
    'Yearly, $29.99 / year, 7 days free',
    'Monthly, $5.99 / month, 3 days free',
    'Weekly, $2.49 / week',
    'Lifetime, $59.99 once',
  ]);
});

test('an ineligible user is offered no trial', async () => {
  await renderPaywall({isTrialEligible: false});

  expect(
    screen.getByRole('button', {name: 'Subscribe for $29.99 a year'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

test('the renewal wording follows the selected plan', async () => {
  await renderPaywall();

  await pressControl('radio', /^Monthly/);

  expect(
    screen.getByText(/^3 days free, then \$5.99 a month. Renews automatically/),
  ).toBeOnTheScreen();
});

test('Retry loads the plans after the store was unavailable', async () => {
  const {billing} = await renderPaywall({isStoreAvailable: false});
  billing.isStoreAvailable = true;

  await pressButton('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

test('a store that never answers counts as unavailable', async () => {
  await renderPaywall({getProducts: createPendingPromise});

  await advanceTime(15000);

  expect(screen.getByText("The store isn't available")).toBeOnTheScreen();
});

test('the button is busy during a purchase', async () => {
  const {billing} = await renderPaywall();
  billing.outcome = 'slow';

  await pressButton(TRIAL_LABEL);

  expect(screen.getByRole('button', {name: TRIAL_LABEL})).toBeBusy();
});

test('a purchase unlocks the selected plan', async () => {
  await renderPaywall();
  await pressControl('radio', /^Lifetime/);

  await pressButton('Buy for $59.99');

  expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
});

test('a pending purchase stays on the Paywall with an explanation', async () => {
  await renderPaywall({outcome: 'pending'});

  await pressButton(TRIAL_LABEL);

  expect(screen.getByText(/Pro unlocks as soon as/)).toBeOnTheScreen();
});

test('an approved pending purchase unlocks Pro', async () => {
  const {billing} = await renderPaywall({outcome: 'pending'});
  await pressButton(TRIAL_LABEL);

  await emitEvent(() => billing.approvePendingPurchase());

  expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
});

test('a cancelled purchase returns to the previous screen', async () => {
  await renderPaywall({outcome: 'cancel'});

  await pressButton(TRIAL_LABEL);

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('a reopened Paywall can purchase after a purchase that hangs', async () => {
  const {billing} = await renderPaywall();
  jest.spyOn(billing, 'purchase').mockImplementationOnce(createPendingPromise);
  await pressButton(TRIAL_LABEL);
  await pressButton('Close');

  await pressButton(/^Free plan/);
  await pressButton(TRIAL_LABEL);

  expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
});

test('a failed purchase shows a toast', async () => {
  await renderPaywall({outcome: 'error'});

  await pressButton(TRIAL_LABEL);

  expect(screen.getByText(/^Couldn't complete the purchase/)).toBeOnTheScreen();
});

test('Restore reports that there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(screen.getByText('No purchases to restore')).toBeOnTheScreen();
});

test('Restore reinstates an earlier purchase', async () => {
  await renderPaywall({
    entitlement: {productId: PRODUCT_IDS.monthly, expiresAt: null},
  });

  await pressButton('Restore');

  expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Terms of Use'],
  ['Privacy', 'Privacy Policy'],
])('the %s link opens inside the app', async (linkName, expectedTitle) => {
  await renderPaywall();

  await pressControl('link', linkName);

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

test('a purchase continues a blocked scan', async () => {
  await renderHome({photoNames: ['beach', 'forest', 'night']});
  await pressButton(/^Scan a photo/);

  await pressButton(TRIAL_LABEL);

  expect(screen.getByRole('button', {name: 'Take a photo'})).toBeOnTheScreen();
});

test('a purchase continues a blocked save', async () => {
  await renderHome({
    photoNames: ['night'],
    savedIds: FRAGRANCES.filter(({families}) => families[0] === 'citrus')
      .slice(0, 5)
      .map(({id}) => id),
  });
  await pressButton(/^Open scan/);
  await pressButton(/^Save /);

  await pressButton(TRIAL_LABEL);

  expect(screen.getByRole('button', {name: /^Saved /})).toBeOnTheScreen();
});

test('a purchase unlocks the locked matches', async () => {
  await purchaseFromLockedMatches();

  expect(screen.getAllByTestId('match-card')).toHaveLength(5);
});

test('a purchase adds the unlocked matches to the Atlas', async () => {
  await purchaseFromLockedMatches();

  await pressButton('Back');
  await pressControl('tab', 'Atlas');

  expect(screen.getByText('5/578 collected')).toBeOnTheScreen();
});
