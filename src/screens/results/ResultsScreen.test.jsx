import {screen, within} from '@testing-library/react-native';
import {
  doubleTapButton,
  emitEvent,
  pressButton,
  pressControl,
  renderHome,
} from '../../../dev/testing/renderApp';
import {FRAGRANCES, getFragrance} from '../../data/catalog';
import {ResultsScreen} from './ResultsScreen';

async function renderResults(options) {
  const services = await renderHome({photoNames: ['forest'], ...options});
  await pressButton(/^Open scan/);
  return services;
}

function getMatchLabels() {
  return screen
    .getAllByLabelText(/ by .*, Vibe Score/)
    .map(element => element.props.accessibilityLabel);
}

test('a free user sees three matches and two locked cards', async () => {
  await renderResults();

  expect(getMatchLabels()).toHaveLength(3);
  expect(screen.getAllByLabelText(/^Match [45], locked/)).toHaveLength(2);
});

test('the names of locked matches are not in the view tree', async () => {
  const {storage} = await renderResults();
  const [{matches}] = JSON.parse(storage.values['scans.v1']);
  const lockedNames = matches
    .slice(3)
    .map(({fragranceId}) => getFragrance(fragranceId).name);

  expect(
    lockedNames.map(name =>
      screen.queryByText(name, {includeHiddenElements: true}),
    ),
  ).toEqual([null, null]);
});

test('Results hides the names of the locked matches when Pro expires', async () => {
  const {billing} = await renderResults({isPro: true});
  const lockedNames = getMatchLabels()
    .slice(3)
    .map(label => label.split(' by ')[0]);

  await emitEvent(() => billing.expireEntitlement());

  // Only Results is searched: the Atlas tab lists them, because Pro collected them.
  const results = within(screen.UNSAFE_getByType(ResultsScreen));
  expect(
    lockedNames.map(name =>
      results.queryByText(name, {includeHiddenElements: true}),
    ),
  ).toEqual([null, null]);
});

test('two matches are locked again when Pro expires', async () => {
  const {billing} = await renderResults({isPro: true});

  await emitEvent(() => billing.expireEntitlement());

  expect(getMatchLabels()).toHaveLength(3);
});

test('a free user has no rematch chips', async () => {
  await renderResults();

  expect(screen.queryByText('Rematch mood')).toBeNull();
});

test('a rematch shows other matches', async () => {
  await renderResults({isPro: true});
  const originalLabels = getMatchLabels();

  await pressControl('radio', 'Cozy');

  expect(screen.getByRole('heading', {name: /& Cozy/})).toBeOnTheScreen();
  expect(getMatchLabels()).not.toEqual(originalLabels);
});

test('Original undoes a rematch', async () => {
  await renderResults({isPro: true});
  const originalLabels = getMatchLabels();
  await pressControl('radio', 'Cozy');

  await pressControl('radio', 'Original');

  expect(getMatchLabels()).toEqual(originalLabels);
});

test('Save marks the card as saved', async () => {
  await renderResults();

  await pressButton(/^Save /);

  expect(screen.getAllByRole('button', {name: /^Saved /})).toHaveLength(1);
});

test('From your Wardrobe has an empty state', async () => {
  await renderResults();

  await pressButton(/^From your Wardrobe/);

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('From your Wardrobe ranks the saved fragrances by score', async () => {
  await renderResults({savedIds: FRAGRANCES.slice(0, 4).map(({id}) => id)});

  await pressButton(/^From your Wardrobe/);

  const scores = screen
    .getAllByTestId('wardrobe-match')
    .map(row =>
      Number(row.props.accessibilityLabel.match(/Vibe Score (\d+)/)[1]),
    );
  expect(scores).toHaveLength(4);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
});

test('a double tap on Save leaves the match saved', async () => {
  await renderResults();

  await doubleTapButton(/^Saved? /);

  expect(screen.getAllByRole('button', {name: /^Saved /})).toHaveLength(1);
});
