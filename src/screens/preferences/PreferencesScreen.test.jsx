import {screen} from '@testing-library/react-native';
import {
  emitEvent,
  pressButton,
  pressControl,
  renderHome,
  typeText,
} from '../../../dev/testing/renderApp';
import {FRAGRANCES} from '../../data/catalog';
import {DEFAULT_PREFERENCES} from '../../domain/preferences';
import {setPreferences} from '../../store';

const RESULTS_NOTICE = 'Chosen within your match preferences.';

async function renderPreferences(options) {
  const services = await renderHome(options);
  await pressButton(/^Scan a photo/);
  await pressButton('Match preferences');
  return services;
}

test('every fragrance can match by default', async () => {
  await renderPreferences();

  expect(screen.getByText('578 of 578 fragrances can match')).toBeOnTheScreen();
});

test('selected regions add up', async () => {
  await renderPreferences();

  await pressControl('checkbox', 'Mexican');
  await pressControl('checkbox', 'German');

  expect(screen.getByText('150 of 578 fragrances can match')).toBeOnTheScreen();
});

test('an accepted choice shows no alert', async () => {
  await renderPreferences();

  await pressControl('checkbox', 'Mexican');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a note to avoid is picked by search', async () => {
  await renderPreferences();
  await pressButton('Add a note');

  await typeText('Search notes', ' PATCH');
  await pressControl('checkbox', 'Patchouli');
  await pressButton('Done');

  expect(
    screen.getByRole('button', {name: 'Stop avoiding Patchouli'}),
  ).toBeOnTheScreen();
});

test('a variant of an avoided note shows as avoided', async () => {
  await renderPreferences();
  await pressButton('Add a note');
  await typeText('Search notes', 'vanilla');

  await pressControl('checkbox', 'Vanilla');

  expect(screen.getByRole('checkbox', {name: 'Bourbon vanilla'})).toBeChecked();
});

test('the note search has an empty state', async () => {
  await renderPreferences();
  await pressButton('Add a note');

  await typeText('Search notes', 'zzz');

  expect(screen.getByText('No note by that name')).toBeOnTheScreen();
});

test("Android's back button closes the note search", async () => {
  const {backButton} = await renderPreferences();
  await pressButton('Add a note');

  await emitEvent(() => backButton.emitPress());

  expect(
    screen.getByRole('heading', {name: 'Match preferences'}),
  ).toBeOnTheScreen();
});

test('a choice that leaves fewer than five fragrances is rejected', async () => {
  const avoidedNotes = FRAGRANCES.filter(
    ({region}) => region === 'Mexican',
  ).map(({topNotes}) => topNotes[0]);
  await renderPreferences({
    actions: [
      setPreferences({
        ...DEFAULT_PREFERENCES,
        avoidedNotes: [...new Set(avoidedNotes)],
      }),
    ],
  });

  await pressControl('checkbox', 'Mexican');

  expect(screen.getByRole('checkbox', {name: 'Mexican'})).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/fewer than 5/);
});

test('Clear restores the defaults', async () => {
  await renderPreferences();
  await pressControl('radio', /^Budget/);

  await pressButton('Clear');

  expect(screen.getByRole('radio', {name: /^Any price/})).toBeChecked();
});

test('Results says when preferences applied', async () => {
  await renderPreferences();
  await pressControl('radio', /^Budget/);
  await pressButton('Done');

  await pressButton('Choose from library');
  await pressButton('Find my scents');

  expect(screen.getByText(RESULTS_NOTICE)).toBeOnTheScreen();
});

test('new preferences do not apply to an earlier scan', async () => {
  await renderHome({
    photoNames: ['beach'],
    actions: [setPreferences({...DEFAULT_PREFERENCES, regions: ['Mexican']})],
  });

  await pressButton(/^Open scan/);

  expect(screen.queryByText(RESULTS_NOTICE)).toBeNull();
});

test('the edge swipe of iOS is off during the note search', async () => {
  await renderPreferences();

  await pressButton('Add a note');

  const stackScreens = screen.UNSAFE_getAllByType('RNSScreen');
  expect(stackScreens.at(-1).props.gestureEnabled).toBe(false);
});
