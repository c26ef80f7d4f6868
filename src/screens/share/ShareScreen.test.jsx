import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderHome,
} from '../../../dev/testing/renderApp';
import {createPendingPromise} from '../../../dev/testing/serviceFailures';

const PHOTO_LABEL = 'Your photo on the card';

async function openShare() {
  await pressButton(/^Share /);
  fireEvent(screen.getByTestId('share-card'), 'layout', {
    nativeEvent: {layout: {width: 360, height: 500}},
  });
}

async function renderShare() {
  const services = await renderHome({photoNames: ['sunset']});
  await pressButton(/^Open scan/);
  await openShare();
  return services;
}

test('the card has no photo by default', async () => {
  await renderShare();

  expect(screen.queryByLabelText(PHOTO_LABEL)).toBeNull();
});

test('the photo option is off again on the next visit', async () => {
  await renderShare();
  await pressControl('switch', 'Include my photo');
  await pressButton('Close');

  await openShare();

  expect(
    screen.getByRole('switch', {name: 'Include my photo'}),
  ).not.toBeChecked();
});

test('sharing waits until the included photo has loaded', async () => {
  await renderShare();
  await pressControl('switch', 'Include my photo');
  expect(screen.getByRole('button', {name: 'Share card'})).toBeDisabled();

  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'load');

  expect(screen.getByRole('button', {name: 'Share card'})).toBeEnabled();
});

test("the image is 1080 px wide, in the card's aspect ratio", async () => {
  const {sharing} = await renderShare();

  await pressButton('Share card');

  expect(sharing.sharedImages).toMatchObject([{width: 1080, height: 1500}]);
});

test('a failed share shows a toast', async () => {
  const {sharing} = await renderShare();
  jest
    .spyOn(sharing, 'shareView')
    .mockRejectedValue(new Error('Capture failed'));

  await pressButton('Share card');

  expect(screen.getByText(/^Couldn't share the card/)).toBeOnTheScreen();
});

test('Share card is enabled again after a share that hangs', async () => {
  const {sharing} = await renderShare();
  sharing.shareView = createPendingPromise;

  await pressButton('Share card');
  await advanceTime(5000);

  expect(screen.getByRole('button', {name: 'Share card'})).toBeEnabled();
});
