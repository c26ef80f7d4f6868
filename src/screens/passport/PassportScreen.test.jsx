import {screen} from '@testing-library/react-native';
import {performQuestActivities} from '../../../dev/profiles/playerActions';
import {
  pressButton,
  pressControl,
  renderHome,
} from '../../../dev/testing/renderApp';
import {revealDailyScent} from '../../store';

async function renderPassport(options) {
  await renderHome(options);
  await pressControl('tab', 'Passport');
}

test('the card shows rank, level, archetype and XP', async () => {
  await renderPassport({photoNames: ['beach']});

  expect(
    screen.getByRole('button', {
      name: /^Scent Novice, level 2, The Naturalist/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText('130 to level 3')).toBeOnTheScreen();
});

test('the card shows the streak figures', async () => {
  await renderPassport({photoNames: ['beach']});

  expect(screen.getByLabelText('Best streak: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Freezes: 0/2')).toBeOnTheScreen();
});

test('three daily and two weekly quests are listed', async () => {
  await renderPassport();

  expect(
    screen.getAllByRole('button', {name: /^(Quest:|Claim) /}),
  ).toHaveLength(5);
});

test('Claim pays the XP of a completed quest', async () => {
  const completeQuests = (dispatch, getState) =>
    performQuestActivities({dispatch, getState});
  await renderPassport({actions: [revealDailyScent(), completeQuests]});

  await pressButton(/^Claim 30 XP/);

  expect(screen.getByText('40 XP')).toBeOnTheScreen();
});

test('an earned badge shows its criteria and date', async () => {
  await renderPassport({photoNames: ['beach']});

  await pressButton('First Scan badge, earned');

  expect(screen.getByText('Scan your first photo.')).toBeOnTheScreen();
  expect(screen.getByText('Earned Jun 7, 2027')).toBeOnTheScreen();
});

test('a locked badge shows its progress', async () => {
  await renderPassport({photoNames: ['beach']});

  await pressButton('Snapper badge, locked');

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('the rank opens the list of ranks', async () => {
  await renderPassport();

  await pressButton(/See all ranks/);

  expect(
    screen.getByLabelText('Legendary Nose, level 50, not reached'),
  ).toBeOnTheScreen();
});
