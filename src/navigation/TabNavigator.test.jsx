import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderHome,
} from '../../dev/testing/renderApp';

const HIDDEN_QUERY_OPTIONS = {includeHiddenElements: true};

/** Saves a match from Results, while the Wardrobe tab is hidden. No time passes afterwards. */
async function saveFromResults() {
  await renderHome({photoNames: ['beach']});
  await pressButton(/^Open scan/);
  fireEvent.press(screen.getAllByRole('button', {name: /^Save /})[0]);
  await advanceTime(0);
}

test('a hidden tab does not render in the tap that changes its data', async () => {
  await saveFromResults();

  expect(
    screen.queryByTestId('wardrobe-item', HIDDEN_QUERY_OPTIONS),
  ).toBeNull();
});

test('a hidden tab renders a change after a delay', async () => {
  await saveFromResults();

  await advanceTime();

  expect(
    screen.getByTestId('wardrobe-item', HIDDEN_QUERY_OPTIONS),
  ).toBeOnTheScreen();
});

test('a tab renders a delayed change as soon as it gains focus', async () => {
  await saveFromResults();

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  fireEvent.press(screen.getByRole('tab', {name: 'Wardrobe'}));

  expect(screen.getByTestId('wardrobe-item')).toBeOnTheScreen();
});

test('a tab renders a delayed change as soon as the screen above it closes', async () => {
  await renderHome();
  fireEvent.press(
    screen.getByRole('button', {name: 'Reveal the Scent of the Day'}),
  );
  await advanceTime(0);

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});
