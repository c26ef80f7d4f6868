import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderHome,
  scanPickedPhoto,
} from '../../../dev/testing/renderApp';
import {MS_PER_DAY} from '../../domain/calendar';
import {revealDailyScent} from '../../store';

const advanceDay = (dispatch, getState, {services}) =>
  services.clock.advanceTime(MS_PER_DAY);

function createStreakActions(dayCount) {
  return Array.from({length: dayCount}, () => [
    revealDailyScent(),
    advanceDay,
  ]).flat();
}

async function revealAndReturn() {
  await pressButton('Reveal the Scent of the Day');
  await pressButton('Close');
}

test('a reveal shows its rewards', async () => {
  await renderHome();

  await pressButton('Reveal the Scent of the Day');

  expect(screen.getByText('+10 XP')).toBeOnTheScreen();
  expect(screen.getByText('New in your Atlas · 1/578')).toBeOnTheScreen();
});

test('a reveal leads to the Detail of the same fragrance', async () => {
  const {widgetBridge} = await renderHome();
  await pressButton('Reveal the Scent of the Day');

  await pressButton('See the notes');

  const [{dailyName}] = widgetBridge.snapshot.entries;
  expect(screen.getByRole('heading', {name: dailyName})).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes pyramid')).toBeOnTheScreen();
});

test('a reveal marks today in the week strip', async () => {
  await renderHome();

  await revealAndReturn();

  expect(screen.getByLabelText('Monday, done')).toBeOnTheScreen();
});

test('the card is sealed again after midnight with the app open', async () => {
  const {clock} = await renderHome({actions: [revealDailyScent()]});

  clock.advanceTime(MS_PER_DAY / 2);
  await advanceTime(60000);

  expect(
    screen.getByRole('button', {name: 'Reveal the Scent of the Day'}),
  ).toBeOnTheScreen();
});

test('the seventh day in a row reports the earned freeze', async () => {
  await renderHome({actions: createStreakActions(6)});

  await revealAndReturn();

  expect(screen.getByText(/You earned 1 freeze/)).toBeOnTheScreen();
});

test('a covered day reports the spent freeze', async () => {
  await renderHome({actions: [...createStreakActions(7), advanceDay]});

  await revealAndReturn();

  expect(screen.getByText(/1 freeze covered 1 missed day/)).toBeOnTheScreen();
});

test('three daily quests are listed', async () => {
  await renderHome();

  expect(screen.getAllByRole('button', {name: /^Quest: /})).toHaveLength(3);
});

test('the daily quests show the time left', async () => {
  await renderHome();

  expect(screen.getByText('12 h left')).toBeOnTheScreen();
});

test('Scan opens the Paywall when no match is left', async () => {
  await renderHome({photoNames: ['beach', 'forest', 'night']});

  await pressButton(/^Scan a photo, No matches left/);

  expect(screen.getByText("Don't wait for tomorrow")).toBeOnTheScreen();
});

test('a celebration does not appear over Results', async () => {
  await renderHome();

  await scanPickedPhoto();

  expect(
    screen.queryByText('New badge', {includeHiddenElements: true}),
  ).toBeNull();
});

test('only the first celebration appears after Results', async () => {
  await renderHome();
  await scanPickedPhoto();

  await pressButton('Back');

  expect(screen.getByText('First Scan')).toBeOnTheScreen();
  expect(screen.queryByText('Level up')).toBeNull();
});

test('dismissing a celebration shows the next one', async () => {
  await renderHome();
  await scanPickedPhoto();
  await pressButton('Back');

  await pressButton('Dismiss celebration');

  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
});
