import {screen} from '@testing-library/react-native';
import {
  createUserServices,
  pressButton,
  pressControl,
  renderApp,
  renderHome,
} from '../../../dev/testing/renderApp';
import {SERVICE_FAILURES} from '../../../dev/testing/serviceFailures';

test('History lists every scan and states its limit', async () => {
  await renderHome({photoNames: ['beach', 'forest']});

  await pressButton('See all scans');

  expect(screen.getAllByRole('button', {name: /^Open scan/})).toHaveLength(2);
  expect(screen.getByText(/newest 200 scans/)).toBeOnTheScreen();
});

test('reopening a scan consumes no match and pays no XP', async () => {
  await renderHome({photoNames: ['beach']});

  await pressButton(/^Open scan/);
  await pressButton('Back');

  expect(screen.getByText('2 matches left')).toBeOnTheScreen();
  await pressControl('tab', 'Passport');
  expect(screen.getByText('70 XP')).toBeOnTheScreen();
});

test('deleting a scan deletes its thumbnail', async () => {
  const {thumbnailStore} = await renderHome({photoNames: ['beach']});
  await pressButton('See all scans');

  await pressButton(/^Delete scan: /);
  await pressButton('Delete scan');

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
  expect(thumbnailStore.files).toEqual({});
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
