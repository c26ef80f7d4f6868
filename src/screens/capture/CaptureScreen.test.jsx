import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  createUserServices,
  pressButton,
  renderApp,
  renderHome,
  scanPickedPhoto,
} from '../../../dev/testing/renderApp';
import {
  createPendingPromise,
  createRejectedPromise,
  SERVICE_FAILURES,
} from '../../../dev/testing/serviceFailures';

async function renderCapture() {
  const services = await renderHome();
  await pressButton(/^Scan a photo/);
  return services;
}

test('a denied camera offers the system settings', async () => {
  const {linking, photoPicker} = await renderCapture();
  photoPicker.isCameraDenied = true;

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(linking.settingsOpenCount).toBe(1);
});

test('system settings that fail to open show a toast', async () => {
  const {linking, photoPicker} = await renderCapture();
  photoPicker.isCameraDenied = true;
  linking.openSettings = createRejectedPromise;

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(screen.getByText("Couldn't open Settings")).toBeOnTheScreen();
});

test('Open Settings stays enabled while the system settings hang', async () => {
  const {linking, photoPicker} = await renderCapture();
  photoPicker.isCameraDenied = true;
  linking.openSettings = createPendingPromise;

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeEnabled();
});

test.each(SERVICE_FAILURES)(
  'a scan completes when the early load of the scene model %s',
  async (_, createFailure) => {
    const {sceneModel} = await renderHome();
    sceneModel.loadModel = createFailure;

    await scanPickedPhoto();
    await advanceTime(2500);

    expect(screen.getAllByTestId('match-card')).toHaveLength(3);
  },
);

test('the library works after the camera was denied', async () => {
  const {photoPicker} = await renderCapture();
  photoPicker.isCameraDenied = true;
  await pressButton('Take a photo');

  await pressButton('Choose from library');

  expect(
    screen.getByRole('button', {name: 'Find my scents'}),
  ).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'What does it smell like?'],
  ['unavailable', "The camera isn't available"],
  ['unreadable', "Couldn't read this photo, try another"],
])('the picker status %s shows "%s"', async (status, expectedText) => {
  const {photoPicker} = await renderCapture();
  photoPicker.nextResult = {status};

  await pressButton('Take a photo');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Capture can be closed while the picker hangs', async () => {
  const {photoPicker} = await renderCapture();
  photoPicker.nextResult = createPendingPromise();
  await pressButton('Take a photo');

  await pressButton('Close');

  expect(screen.getByText('3 matches left')).toBeOnTheScreen();
});

test("closing Capture deletes the picker's copies", async () => {
  const {photoPicker} = await renderCapture();
  await pressButton('Choose from library');
  const {cleanupCount} = photoPicker;

  await pressButton('Close');

  expect(photoPicker.cleanupCount).toBe(cleanupCount + 1);
});

test('the scene model does not load at launch', async () => {
  const services = await createUserServices();
  const loadModel = jest.spyOn(services.sceneModel, 'loadModel');

  await renderApp(services);
  await advanceTime(10000);

  expect(loadModel).not.toHaveBeenCalled();
});

test('the scene model loads when Capture opens', async () => {
  const {sceneModel} = await renderHome();
  const loadModel = jest.spyOn(sceneModel, 'loadModel');

  await pressButton(/^Scan a photo/);

  expect(loadModel).toHaveBeenCalledTimes(1);
});
