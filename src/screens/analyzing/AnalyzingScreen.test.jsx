import {screen} from '@testing-library/react-native';
import {SYNTHETIC_PHOTOS} from '../../../dev/fakes/syntheticPhotos';
import {
  advanceTime,
  emitEvent,
  pressButton,
  renderHome,
  scanPickedPhoto,
} from '../../../dev/testing/renderApp';
import {delayMethod} from '../../../dev/testing/serviceFailures';

const FAILURE_TEXT = "Couldn't read this photo, try another";

async function startSlowScan(delayMs) {
  const services = await renderHome();
  delayMethod(services.imageProcessor, 'downscalePhoto', delayMs);
  await scanPickedPhoto();
  return services;
}

test('a running scan shows the spinner', async () => {
  await startSlowScan(4000);

  expect(screen.getByLabelText('Analyzing')).toBeOnTheScreen();
});

test('a scan fails after 5 s, and its late result is discarded', async () => {
  await startSlowScan(6000);

  await advanceTime(7000);

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});

test('Cancel consumes no match', async () => {
  await startSlowScan(4000);

  await pressButton('Cancel');
  await advanceTime(5000);
  await pressButton('Close');

  expect(screen.getByText('3 matches left')).toBeOnTheScreen();
});

test("Android's back button returns to Capture with the photo", async () => {
  const {backButton} = await startSlowScan(4000);

  await emitEvent(() => backButton.emitPress());

  expect(
    screen.getByRole('button', {name: 'Find my scents'}),
  ).toBeOnTheScreen();
});

test('a failed scan returns to Capture without the photo', async () => {
  const {photoPicker} = await renderHome();
  photoPicker.nextResult = {status: 'picked', photo: SYNTHETIC_PHOTOS.blank};
  await scanPickedPhoto();

  await pressButton('Try another photo');

  expect(
    screen.getByRole('button', {name: 'Choose from library'}),
  ).toBeOnTheScreen();
});

test('Back from Results skips Analyzing and Capture', async () => {
  await renderHome();
  await scanPickedPhoto();

  await pressButton('Back');

  expect(screen.getByText('2 matches left')).toBeOnTheScreen();
});
