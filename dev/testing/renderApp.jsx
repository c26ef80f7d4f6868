import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../src/App';
import {PRODUCT_IDS} from '../../src/data/plans';
import {
  completeQuiz,
  createStore,
  purchasePro,
  saveFragrance,
  scanPhoto,
  startApp,
  stopApp,
} from '../../src/store';
import {createFakeServices} from '../fakes/createFakeServices';
import {SYNTHETIC_PHOTOS} from '../fakes/syntheticPhotos';
import {createSeededStorage} from '../profiles/createSeededStorage';
import {dismissCelebrations} from '../profiles/playerActions';

const NATURALIST_ANSWERS = [1, 2, 0, 1, 3, 1];
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
// Longer than every animation, and shorter than a toast.
const SETTLE_DURATION_MS = 1200;

/** Runs pending promises, and the timers of the next `durationMs`. */
export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `callback` and lets the screen settle. It does not await the callback, which may hang. */
export async function emitEvent(callback) {
  await act(async () => {
    callback();
  });
  await advanceTime();
}

export async function pressControl(role, name) {
  const [control] = screen.getAllByRole(role, {name});
  await emitEvent(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function typeText(label, text) {
  return emitEvent(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Returns fake services whose storage holds an earlier visit: the quiz, then the given actions. */
export async function createUserServices({
  isPro = false,
  photoNames = [],
  savedIds = [],
  actions = [],
} = {}) {
  jest.useFakeTimers();
  const services = createFakeServices({storage: createSeededStorage()});
  const store = createStore(services);
  const visitActions = [
    startApp(),
    completeQuiz(NATURALIST_ANSWERS),
    ...(isPro ? [purchasePro(PRODUCT_IDS.yearly)] : []),
    ...photoNames.map(photoName => scanPhoto(SYNTHETIC_PHOTOS[photoName])),
    ...savedIds.map(fragranceId => saveFragrance({fragranceId})),
    ...actions,
  ];
  for (const action of visitActions) {
    await store.dispatch(action);
  }
  dismissCelebrations(store);
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(stopApp());
  return services;
}

/** Mounts the whole app on fake timers, and returns `services`. */
export async function renderApp(services) {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  return services;
}

/** Mounts the app on Home. `options` are those of `createUserServices`. */
export async function renderHome(options) {
  return renderApp(await createUserServices(options));
}

/** From Home to the result of scanning the fake picker's photo. */
export async function scanPickedPhoto() {
  await pressButton(/^Scan a photo/);
  await pressButton('Choose from library');
  await pressButton('Find my scents');
}

/** Presses twice within a double tap's time. The second press goes to the button that `name` matches by then. */
export async function doubleTapButton(name) {
  for (const pauseMs of [100, SETTLE_DURATION_MS]) {
    fireEvent.press(screen.getAllByRole('button', {name})[0]);
    await advanceTime(pauseMs);
  }
}
