import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  doubleTapButton,
  emitEvent,
  pressButton,
  pressControl,
  renderApp,
  renderHome,
} from '../../../dev/testing/renderApp';

const VOYAGER_OPTIONS = [
  'By the sea',
  'Seaside',
  'Summer',
  'Within a hug',
  'No preference',
  'Fresh linen',
];

async function answerQuestions(optionLabels) {
  for (const label of optionLabels) {
    await pressControl('radio', label);
    await pressButton('Continue');
  }
}

async function retakeQuiz(optionLabels) {
  await pressButton('Settings');
  await pressButton(/^Retake the quiz/);
  await answerQuestions(optionLabels);
  await pressButton('Keep exploring');
}

test('Continue is disabled until an option is selected', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test('six answers show the archetype', async () => {
  await renderApp(createFakeServices());

  await answerQuestions(VOYAGER_OPTIONS);

  expect(screen.getByRole('heading', {name: 'The Voyager'})).toBeOnTheScreen();
});

test('the archetype leads to Home', async () => {
  await renderApp(createFakeServices());
  await answerQuestions(VOYAGER_OPTIONS);

  await pressButton('Start exploring');

  expect(screen.getByText('3 matches left')).toBeOnTheScreen();
});

test("Android's back button shows the previous question with its answer", async () => {
  const {backButton} = await renderApp(createFakeServices());
  await answerQuestions(['In a garden']);

  await emitEvent(() => backButton.emitPress());

  expect(screen.getByRole('radio', {name: 'In a garden'})).toBeChecked();
});

test('a retake changes the archetype', async () => {
  await renderHome();

  await retakeQuiz(VOYAGER_OPTIONS);
  await pressControl('tab', 'Passport');

  expect(screen.getByText('The Voyager')).toBeOnTheScreen();
});

test('a retake keeps the XP', async () => {
  await renderHome({photoNames: ['beach']});

  await retakeQuiz(VOYAGER_OPTIONS);
  await pressControl('tab', 'Passport');

  expect(screen.getByText('70 XP')).toBeOnTheScreen();
});

test('a double tap on the last Continue does not skip the archetype', async () => {
  await renderApp(createFakeServices());
  await answerQuestions(VOYAGER_OPTIONS.slice(0, -1));
  await pressControl('radio', 'Fresh linen');

  await doubleTapButton(/Continue|Start exploring/);

  expect(screen.getByRole('heading', {name: 'The Voyager'})).toBeOnTheScreen();
});

test('the first question has no Back button after a reset', async () => {
  await renderHome();
  await pressButton('Settings');
  await pressButton('Reset progress');

  await pressButton('Reset everything');

  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});
