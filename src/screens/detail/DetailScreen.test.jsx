import {screen, within} from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderHome,
} from '../../../dev/testing/renderApp';
import {
  createPendingPromise,
  SERVICE_FAILURES,
} from '../../../dev/testing/serviceFailures';
import {FRAGRANCES} from '../../data/catalog';
import {getNote} from '../../data/notes';
import {findSimilarFragrances} from '../../domain/matching/similarFragrances';

const TERRE = FRAGRANCES.find(({name}) => name === 'Terre d’Hermès');

async function renderDetail(otherCollectedIds = []) {
  const services = await renderHome({
    savedIds: [...otherCollectedIds, TERRE.id],
  });
  await pressControl('tab', 'Wardrobe');
  await pressButton(/^Terre d’Hermès by/);
  return services;
}

test("Detail shows the fragrance's facts", async () => {
  await renderDetail();

  expect(screen.getByText('Hermès · French · 2006')).toBeOnTheScreen();
  expect(screen.getByText(/^€\d+–\d+ typical price/)).toBeOnTheScreen();
  expect(screen.getByText('Woody')).toBeOnTheScreen();
  expect(screen.getByText('Orange, Grapefruit')).toBeOnTheScreen();
  expect(screen.getByText('Masculine')).toBeOnTheScreen();
  expect(screen.getByLabelText('Autumn: recommended')).toBeOnTheScreen();
});

test('Why it matches is absent without a scan', async () => {
  await renderDetail();

  expect(screen.queryByText('Why it matches')).toBeNull();
});

test("a match shows the score's three parts", async () => {
  await renderHome({photoNames: ['beach']});
  await pressButton(/^Open scan/);

  await pressButton(/Vibe Score/);

  expect(screen.getAllByText(/^(Mood|Colors|Your taste)$/)).toHaveLength(3);
});

test('a shop link opens a search in the browser', async () => {
  const {linking} = await renderDetail();

  await pressControl('link', /^Search /);

  expect(linking.openedUrls).toEqual([expect.stringMatching(/^https:.*Terre/)]);
});

test('a shop link shows "No connection" while offline', async () => {
  const {linking, network} = await renderDetail();
  network.isConnected = false;

  await pressControl('link', /^Search /);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(linking.openedUrls).toEqual([]);
});

test('a shop link that fails to open shows a toast', async () => {
  const {linking} = await renderDetail();
  jest.spyOn(linking, 'openUrl').mockRejectedValue(new Error('No browser'));

  await pressControl('link', /^Search /);

  expect(screen.getByText("Couldn't open the shop")).toBeOnTheScreen();
});

test.each(SERVICE_FAILURES)(
  'a shop link opens when the network check %s',
  async (_, createFailure) => {
    const {linking, network} = await renderDetail();
    network.isOffline = createFailure;

    await pressControl('link', /^Search /);

    expect(linking.openedUrls).toHaveLength(1);
  },
);

test('a shop link works again after one that hangs', async () => {
  const {linking} = await renderDetail();
  jest.spyOn(linking, 'openUrl').mockImplementationOnce(createPendingPromise);
  await pressControl('link', /^Search /);

  await pressControl('link', /^Search /);

  expect(linking.openedUrls).toHaveLength(1);
});

test('a note opens a sheet with its description', async () => {
  await renderDetail();

  await pressButton('Note: Vetiver');

  expect(screen.getByText(getNote('Vetiver').description)).toBeOnTheScreen();
});

test("a note's sheet lists the collected fragrances that share it", async () => {
  const other = FRAGRANCES.find(
    fragrance => fragrance !== TERRE && fragrance.baseNotes.includes('Vetiver'),
  );
  await renderDetail([other.id]);

  await pressButton('Note: Vetiver');

  expect(
    within(screen.getByTestId('bottom-sheet')).getByText(other.name),
  ).toBeOnTheScreen();
});

test('a similar collected fragrance opens its own Detail', async () => {
  const [similar] = findSimilarFragrances(TERRE, FRAGRANCES, 1);
  await renderDetail([similar.id]);

  await pressButton([similar.name, similar.house, similar.region].join(', '));

  expect(screen.getByRole('heading', {name: similar.name})).toBeOnTheScreen();
});
