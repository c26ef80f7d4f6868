import {screen} from '@testing-library/react-native';
import {
  emitEvent,
  pressButton,
  pressControl,
  renderHome,
  typeText,
} from '../../../dev/testing/renderApp';
import {FRAGRANCES} from '../../data/catalog';

const COLLECTED_IDS = FRAGRANCES.filter(({name}) =>
  ['Terre d’Hermès', 'Tobacco Vanille'].includes(name),
).map(({id}) => id);

async function renderAtlas() {
  const services = await renderHome({savedIds: COLLECTED_IDS});
  await pressControl('tab', 'Atlas');
  return services;
}

async function searchAtlas(query) {
  await pressButton('Search');
  await typeText('Search your collection', query);
}

function getTileLabels() {
  return screen
    .queryAllByTestId('fragrance-tile')
    .map(tile => tile.props.accessibilityLabel);
}

test('the Atlas shows the progress overall and by group', async () => {
  await renderAtlas();

  expect(screen.getByText('2/578 collected')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'French 1/160'})).toBeOnTheScreen();
});

test('the region and family filters combine', async () => {
  await renderAtlas();

  await pressControl('radio', /^German/);
  await pressControl('radio', /^Citrus/);

  expect(new Set(getTileLabels())).toEqual(
    new Set(['Not found yet, Citrus, German']),
  );
});

test('Collected only hides the silhouettes', async () => {
  await renderAtlas();

  await pressControl('switch', 'Collected only');

  expect(getTileLabels()).toHaveLength(2);
});

test('a filter without results can be cleared from the empty state', async () => {
  await renderAtlas();
  await pressControl('radio', /^Mexican/);
  await pressControl('switch', 'Collected only');

  await pressButton('Show all scents');

  expect(screen.getByRole('radio', {name: 'All regions'})).toBeChecked();
});

test.each(["TERRE D'HERMES ", 'hermes', 'grapefruit'])(
  'the query "%s" finds the collected fragrance',
  async query => {
    await renderAtlas();

    await searchAtlas(query);

    expect(getTileLabels()).toEqual(['Terre d’Hermès, Hermès, French']);
  },
);

test('a search does not find an uncollected fragrance', async () => {
  await renderAtlas();

  await searchAtlas('Shalimar');

  expect(screen.getByText('Not in your collection yet')).toBeOnTheScreen();
});

test('a collected tile opens Detail', async () => {
  await renderAtlas();

  await pressButton(/^Tobacco Vanille/);

  expect(
    screen.getByRole('heading', {name: 'Tobacco Vanille'}),
  ).toBeOnTheScreen();
});

test('a locked tile opens a hint', async () => {
  await renderAtlas();

  await pressButton(/^Not found yet/);

  expect(screen.getByText(/^Try a photo/)).toBeOnTheScreen();
});

test("Android's back button closes the search", async () => {
  const {backButton} = await renderAtlas();
  await pressButton('Search');

  await emitEvent(() => backButton.emitPress());

  expect(screen.getByRole('radio', {name: 'All regions'})).toBeOnTheScreen();
});
