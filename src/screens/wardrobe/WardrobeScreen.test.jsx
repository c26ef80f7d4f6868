import {fireEvent, screen} from '@testing-library/react-native';
import {
  emitEvent,
  pressButton,
  pressControl,
  renderHome,
} from '../../../dev/testing/renderApp';
import {FRAGRANCES} from '../../data/catalog';

const LABELS = FRAGRANCES.slice(0, 3).map(
  ({name, house}) => `${name} by ${house}`,
);

async function renderWardrobe(savedCount, options) {
  const savedIds = FRAGRANCES.slice(0, savedCount).map(({id}) => id);
  const services = await renderHome({savedIds, ...options});
  await pressControl('tab', 'Wardrobe');
  return services;
}

function getItemLabels() {
  return screen
    .getAllByLabelText(/ by /)
    .map(item => item.props.accessibilityLabel);
}

function deleteItem(label) {
  return emitEvent(() =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    }),
  );
}

test('an empty Wardrobe shows the empty state', async () => {
  await renderWardrobe(0);

  expect(screen.getByText('Save matches you love here')).toBeOnTheScreen();
});

test('the empty state leads to Capture', async () => {
  await renderWardrobe(0);

  await pressButton('Scan a photo');

  expect(screen.getByRole('button', {name: 'Take a photo'})).toBeOnTheScreen();
});

test('items are listed newest first', async () => {
  await renderWardrobe(3);

  expect(getItemLabels()).toEqual([LABELS[2], LABELS[1], LABELS[0]]);
});

test.each([
  [false, '3/5'],
  [true, '3 saved'],
])('with isPro %s the counter reads "%s"', async (isPro, expectedText) => {
  await renderWardrobe(3, {isPro});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the accessibility action deletes an item', async () => {
  await renderWardrobe(3);

  await deleteItem(LABELS[1]);

  expect(getItemLabels()).toEqual([LABELS[2], LABELS[0]]);
});

test('Undo restores a deleted item at its index', async () => {
  await renderWardrobe(3);
  await deleteItem(LABELS[1]);

  await pressButton('Undo');

  expect(getItemLabels()).toEqual([LABELS[2], LABELS[1], LABELS[0]]);
});

test('items above the limit stay after Pro lapses', async () => {
  const {billing} = await renderWardrobe(6, {isPro: true});

  await emitEvent(() => billing.expireEntitlement());

  expect(screen.getByText('6/5')).toBeOnTheScreen();
  expect(screen.getByText('Everything you saved stays')).toBeOnTheScreen();
});

test('an item saved from a scan keeps its match explanation after the scan is deleted', async () => {
  await renderHome({photoNames: ['sunset']});
  await pressButton('See all scans');
  await pressButton(/^Open scan/);
  const [matchLabel] = getItemLabels();
  await pressButton(/^Save /);
  await pressButton('Back');
  await pressButton(/^Delete scan: /);
  await pressButton('Delete scan');
  await pressButton('Back');

  await pressControl('tab', 'Wardrobe');
  await pressButton(matchLabel);

  expect(screen.getByText('Why it matches')).toBeOnTheScreen();
});
