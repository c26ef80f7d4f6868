import {CORRUPT_PHOTO, getSamplePath} from './support/AppDriver';
import {expect, test} from './support/fixtures';

async function revealDailyScent(app) {
  await app.tapButton('Reveal the Scent of the Day');
  await app.getText('+10 XP').waitFor();
  const name = await app.phone.getByRole('heading').textContent();
  await app.tapButton('Close');
  return name;
}

test('acceptance 1: the quiz shows an archetype, and Home has 3 matches', async ({
  app,
}) => {
  await app.answerQuiz();
  await expect(app.getControl('heading', 'The Naturalist')).toBeVisible();

  await app.tapButton('Start exploring');
  await expect(app.getText('3 matches left')).toBeVisible();
});

test('acceptance 2: after the starter matches, one scan a day is allowed', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.scanSamples(['coffee', 'forest', 'room']);
  await app.tapButton(/^Scan a photo/);
  await expect(app.getText('Tincture Pro')).toBeVisible();
  await app.tapButton('Close');

  await app.tapButton('Next day');
  await app.scanSamples(['fig']);

  await app.tapButton(/^Scan a photo/);
  await expect(app.getText('Tincture Pro')).toBeVisible();
});

test('acceptance 3: a free scan shows 3 cards in descending order and 2 blurred ones', async ({
  app,
}) => {
  await app.completeOnboarding();

  await app.scanPhoto();

  const scores = (await app.readMatches()).map(({score}) => score);
  expect(scores).toHaveLength(3);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
  await expect(
    app.phone.getByLabel(/^Match [45], locked/).locator('feGaussianBlur'),
  ).toHaveCount(2);
});

test('acceptance 4: Pro shows 5 cards, and a rematch consumes no match', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.purchasePro();
  await app.scanPhoto(getSamplePath('forest'));
  const originalMatches = await app.readMatches();
  expect(originalMatches).toHaveLength(5);

  await app.selectRadio('Cozy');

  await expect.poll(() => app.readMatches()).not.toEqual(originalMatches);
  await expect(app.matchCards).toHaveCount(5);
  await app.tapButton('Back');
  await app.tapButton('Expire Pro');
  await expect(app.getText('3 matches left')).toBeVisible();
});

test('acceptance 5: a corrupt image shows an error and consumes no match', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.tapButton(/^Scan a photo/);

  await app.choosePhoto(CORRUPT_PHOTO);

  await expect(
    app.getText("Couldn't read this photo, try another"),
  ).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getText('3 matches left')).toBeVisible();
});

test('acceptance 6: a scan uploads nothing', async ({
  app,
  baseURL,
  context,
}) => {
  await app.completeOnboarding();
  const requests = [];
  context.on('request', request => requests.push(request));

  await app.scanPhoto();

  const networkRequests = requests.filter(request =>
    request.url().startsWith('http'),
  );
  expect(
    networkRequests.some(request => request.url().endsWith('.tflite')),
  ).toBe(true);
  for (const request of networkRequests) {
    const {origin, search} = new URL(request.url());
    expect({
      method: request.method(),
      body: request.postData(),
      origin,
      search,
    }).toEqual({method: 'GET', body: null, origin: baseURL, search: ''});
  }
});

test('acceptance 7: a full Wardrobe opens the Paywall until an item is deleted', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.scanPhoto(getSamplePath('coffee'));
  await app.saveMatches(3);
  await app.tapButton('Back');
  await app.scanPhoto(getSamplePath('forest'));

  await app.saveMatches(3);
  await expect(app.getText('Room for every favorite')).toBeVisible();

  await app.tapButton('Close');
  await app.tapButton('Back');
  await app.openTab('Wardrobe');
  await app.swipeFirstWardrobeItem(100);
  await app.tapButton(/^Delete /);
  await app.openTab('Home');
  await app.tapButton(/^Open scan/);
  const lastCard = app.matchCards.last();
  await lastCard.getByRole('button', {name: /^Save /}).click();
  await expect(lastCard.getByRole('button', {name: /^Saved /})).toBeVisible();
});

test('acceptance 8: a freeze covers a skipped day', async ({app, page}) => {
  await app.completeOnboarding();
  await revealDailyScent(app);
  await page.evaluate(() => {
    const streak = JSON.parse(localStorage['app:streak.v1']);
    localStorage['app:streak.v1'] = JSON.stringify({
      ...streak,
      current: 4,
      best: 7,
      freezeCount: 1,
    });
  });
  await page.reload();
  await expect(app.getText('4-day streak')).toBeVisible();
  await expect(app.getText('1 freeze')).toBeVisible();

  await app.tapButton('Next day');
  await app.tapButton('Next day');
  await app.scanSamples(['coffee']);

  await expect(app.getText('5-day streak')).toBeVisible();
  await expect(app.getText('0 freezes')).toBeVisible();
});

test('acceptance 9: a reveal pays 10 XP, and reaches the Atlas and the widget', async ({
  app,
}) => {
  await app.completeOnboarding();

  const name = await revealDailyScent(app);

  await expect(app.getControl('link', 'Home Screen widget')).toContainText(
    name,
  );
  await app.openTab('Atlas');
  await expect(app.tiles.first()).toContainText(name);
  await app.openTab('Passport');
  await expect(app.getText(/^10 XP$/)).toBeVisible();
});

test('acceptance 10: the French filter shows only French fragrances, with their counts', async ({
  app,
}) => {
  await app.loadProfile('Load one month');
  await app.openTab('Atlas');

  await app.selectRadio(/^French/);

  const {labels} = await app.scrollThroughAtlas();
  const collectedCount = labels.filter(
    label => !label.startsWith('Not found yet'),
  ).length;
  expect(labels).toEqual(Array(160).fill(expect.stringMatching(/, French$/)));
  await expect(
    app.getControl('radio', `French ${collectedCount}/160`),
  ).toBeChecked();
});

test('acceptance 11: a shop link in airplane mode shows "No connection"', async ({
  app,
  context,
}) => {
  await app.completeOnboarding();
  await app.scanPhoto();
  await app.tapButton(/Vibe Score/);
  await app.setPanelCheckbox('Offline', true);

  await app.getControl('link', /^Search /).click();

  await expect(app.getText('No connection')).toBeVisible();
  expect(context.pages()).toHaveLength(1);
});

test('acceptance 12: Restore reinstates Pro after a reinstall', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.purchasePro();
  // Otherwise the check at launch would reinstate Pro before Restore is tapped.
  await app.setPanelCheckbox('Store available', false);
  await app.tapButton('Reinstall');
  await app.completeOnboarding();
  await app.setPanelCheckbox('Store available', true);
  await app.tapButton('Settings');
  await expect(app.getText('Free plan')).toBeVisible();

  await app.tapButton('Restore purchases');

  await expect(app.getText('Yearly plan')).toBeVisible();
});
