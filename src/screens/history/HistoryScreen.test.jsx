import {screen} from '@testing-library/react-native';
import {
  createUserServices,
  pressButton,
  pressControl,
  renderApp,
  renderHome,
} from '../../../dev/testing/renderApp';
import {SERVICE_FAILURES} from '../../../dev/testing/serviceFailures';

async function renderHistory(photoNames) {
  const services = await renderHome({photoNames});
  await pressButton('See all scans');
  return services;
}

async function deleteFirstScan() {
  await pressButton(/^Delete scan: /);
  await pressButton('Delete scan');
}

test('History lists every scan', async () => {
  await renderHistory(['beach', 'forest']);

  expect(screen.getAllByRole('button', {name: /^Open scan/})).toHaveLength(2);
});

test('History states its limit', async () => {
  await renderHistory(['beach']);

  expect(screen.getByText(/newest 200 scans/)).toBeOnTheScreen();
});

test('reopening a scan consumes no match', async () => {
  await renderHome({photoNames: ['beach']});

  await pressButton(/^Open scan/);
  await pressButton('Back');

  expect(screen.getByText('2 matches left')).toBeOnTheScreen();
});

test('reopening a scan pays no XP', async () => {
  await renderHome({photoNames: ['beach']});

  await pressButton(/^Open scan/);
  await pressButton('Back');
  await pressControl('tab', 'Passport');

  expect(screen.getByText('70 XP')).toBeOnTheScreen();
});

test('deleting the last scan shows the empty state', async () => {
  await renderHistory(['beach']);

  await deleteFirstScan();

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('deleting a scan deletes only its thumbnail', async () => {
  const {thumbnailStore} = await renderHistory(['beach', 'forest']);
  const [olderFileName] = Object.keys(thumbnailStore.files);

  await deleteFirstScan();

  expect(Object.keys(thumbnailStore.files)).toEqual([olderFileName]);
});

test('a missing thumbnail shows the palette', async () => {
  const services = await createUserServices({photoNames: ['beach']});
  services.thumbnailStore.files = {};

  await renderApp(services);

  expect(screen.getByLabelText('The colors of your photo')).toBeOnTheScreen();
});

test.each(SERVICE_FAILURES)(
  'a scan shows its palette when the thumbnail look-up %s',
  async (_, createFailure) => {
    const services = await createUserServices({photoNames: ['beach']});
    services.thumbnailStore.getThumbnailUri = createFailure;

    await renderApp(services);

    expect(screen.getByLabelText('The colors of your photo')).toBeOnTheScreen();
  },
);
