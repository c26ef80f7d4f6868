import sharp from 'sharp';
import {CORRUPT_PHOTO, getSamplePath} from './AppDriver';

async function createBlankPhoto() {
  const buffer = await sharp({
    create: {width: 64, height: 64, channels: 3, background: 'black'},
  })
    .jpeg()
    .toBuffer();
  return {name: 'blank.jpg', mimeType: 'image/jpeg', buffer};
}

/** React logs each error that a boundary catches, which would fail the test. */
async function muteConsoleErrors(page) {
  await page.evaluate(() => {
    console.error = () => {};
  });
}

function scrollToCenter(locator) {
  return locator.evaluate(element => element.scrollIntoView({block: 'center'}));
}

async function visitOnboarding(app, inspectState) {
  await app.answerQuiz(questionId => inspectState(`quiz-${questionId}`));
  await inspectState('archetype');
  await app.tapButton('Start exploring');
  await inspectState('home');
  await app.openTab('Atlas');
  await inspectState('atlas');
  await app.getControl('switch', 'Collected only').click();
  await inspectState('atlas-empty');
  await app.openTab('Wardrobe');
  await inspectState('wardrobe-empty');
  await app.openTab('Passport');
  await inspectState('passport');
}

async function visitScan(app, inspectState) {
  await app.completeOnboarding();
  await app.tapButton(/^Scan a photo/);
  await inspectState('capture');
  await app.setPanelCheckbox('Deny camera', true);
  await app.tapButton('Take a photo');
  await inspectState('camera-denied');
  await app.choosePhoto(CORRUPT_PHOTO);
  await app.getText("Couldn't read this photo").waitFor();
  await inspectState('capture-unreadable');
  await app.choosePhoto(await createBlankPhoto());
  await app.tapButton('Find my scents');
  await app.getControl('button', 'Try another photo').waitFor();
  await inspectState('analysis-failed');
  await app.tapButton('Try another photo');
  await app.choosePhoto(getSamplePath('forest'));
  await app.setPanelCheckbox('Slow photo decoding', true);
  await inspectState('confirm');
  await app.tapButton('Find my scents');
  await inspectState('analyzing');
  await app.saveMatches(1);
  await inspectState('results');
  await app.tapButton(/Vibe Score/);
  await inspectState('detail');
  await scrollToCenter(app.getText('When to wear it'));
  await inspectState('detail-notes');
  await app.tapButton(/^Note: /);
  await inspectState('note-sheet');
  await app.tapButton('Close sheet');
  await app.tapButton('Share');
  await inspectState('share');
  await app.getControl('switch', 'Include my photo').click();
  await inspectState('share-with-photo');
  await app.tapButton('Close');
  await app.setPanelCheckbox('Offline', true);
  await app.getControl('link', /^Search /).click();
  await inspectState('no-connection');
}

async function visitGame(app, inspectState) {
  await app.loadProfile('Load one month');
  await app.tapButton('Next day');
  await inspectState('home-sealed');
  await app.tapButton('Reveal the Scent of the Day');
  await inspectState('reveal');
  await app.tapButton('Close');
  await inspectState('home-freeze-spent');
  await scrollToCenter(app.getText('Recent scans'));
  await inspectState('home-recent-scans');
  await app.openTab('Atlas');
  await app.selectRadio(/^French/);
  await inspectState('atlas-region');
  await app.selectRadio(/^Floral/);
  await app.tapButton(/^Not found yet/);
  await inspectState('atlas-hint');
  await app.tapButton('Close sheet');
  await app.tapButton('Search');
  await app.page.keyboard.type('vanilla');
  await inspectState('atlas-search');
  await app.page.keyboard.type(' zzz');
  await inspectState('atlas-search-empty');
  await app.openTab('Wardrobe');
  await app.swipeFirstWardrobeItem(100);
  await inspectState('wardrobe-swiped');
  await app.tapButton(/^Delete /);
  await inspectState('wardrobe-undo');
  await app.tapButton('Relaunch');
  await app.openTab('Passport');
  await inspectState('passport');
  await app.tapButton(/See all ranks/);
  await inspectState('ranks');
  await app.tapButton('Close sheet');
  await scrollToCenter(app.getControl('button', /badge, earned/));
  await inspectState('badges');
  await app.tapButton(/badge, earned/);
  await inspectState('badge-sheet');
}

async function visitPaywall(app, inspectState) {
  await app.completeOnboarding();
  await app.scanPhoto(getSamplePath('sunset'));
  await scrollToCenter(app.getText('2 more matches'));
  await inspectState('locked-matches');
  await app.setPanelCheckbox('Store available', false);
  await app.tapButton('See all 5 with Pro');
  await inspectState('store-unavailable');
  await app.setPanelCheckbox('Store available', true);
  await app.selectPanelOption('Purchase outcome', 'slow');
  await app.tapButton('Retry');
  await inspectState('loading');
  await app.selectRadio(/^Yearly/);
  await inspectState('plans');
  await app.tapButton('Start 7-day free trial');
  await app.selectPanelOption('Purchase outcome', 'pending');
  await inspectState('purchasing');
  await app.getText('Waiting for approval').waitFor();
  await inspectState('pending');
  await app.selectPanelOption('Purchase outcome', 'error');
  await app.tapButton('Start 7-day free trial');
  await inspectState('purchase-failed');
  await app.getText("Couldn't complete").waitFor({state: 'hidden'});
  await app.tapButton('Approve pending');
  await app.page.getByRole('radio', {checked: false}).first().click();
  await scrollToCenter(app.getControl('img', 'Your photo'));
  await inspectState('pro-rematch');
  await app.tapButton('Back');
  await inspectState('pro-home-celebration');
  await app.tapButton('Settings');
  await inspectState('pro-settings');
}

async function visitHistory(app, inspectState) {
  await app.completeOnboarding();
  await app.scanPhoto(getSamplePath('room'));
  await app.tapButton(/^From your Wardrobe/);
  await inspectState('wardrobe-matches-empty');
  await app.tapButton('Close sheet');
  await app.saveMatches(3);
  await app.tapButton(/^From your Wardrobe/);
  await inspectState('wardrobe-matches');
  await app.tapButton('Close sheet');
  await app.tapButton('Back');
  await app.tapButton('See all scans');
  await inspectState('history');
  await app.tapButton(/^Delete scan: /);
  await inspectState('delete-scan');
  await app.tapButton('Delete scan');
  await inspectState('history-empty');
  await app.setPanelCheckbox('Fail storage reads', true);
  await app.tapButton('Relaunch');
  await inspectState('storage-banner');
}

async function visitSettings(app, inspectState) {
  await app.completeOnboarding();
  await app.tapButton('Settings');
  await app.setPanelCheckbox('Allow notifications', false);
  await app.getControl('switch', 'Daily reminder').click();
  await inspectState('notifications-denied');
  await app.tapButton(/^Reminder time/);
  await inspectState('time-picker');
  await app.tapButton('Close sheet');
  await app.tapButton(/^Match preferences/);
  await app.selectRadio(/^Budget/);
  await app.tapButton('Add a note');
  await app.page.keyboard.type('vanil');
  await app.getControl('checkbox', 'Vanilla').click();
  await inspectState('note-search');
  await app.getControl('searchbox', 'Search notes').fill('zzz');
  await inspectState('note-search-empty');
  await app.tapButton('Done');
  await inspectState('preferences');
  await app.tapButton('Done');
  for (const title of ['Privacy Policy', 'Terms of Use', 'Licenses']) {
    await app.tapButton(title);
    await inspectState(title.split(' ')[0].toLowerCase());
    await app.tapButton('Back');
  }
  await app.tapButton('Licenses');
  await app.tapButton(/^culori/);
  await inspectState('license-sheet');
  await app.tapButton('Close sheet');
  await app.tapButton('Back');
  await app.tapButton('Reset progress');
  await inspectState('reset');
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await app.setPanelCheckbox('Crash Settings', true);
  await muteConsoleErrors(app.page);
  await app.tapButton('Settings');
  await inspectState('render-error');
}

async function visitTabError(app, inspectState) {
  await app.completeOnboarding();
  await app.openTab('Passport');
  await muteConsoleErrors(app.page);
  // The rank card formats its XP with this method, and renders again on a tap.
  await app.page.evaluate(() => {
    Object.assign(Number.prototype, {toLocaleString: undefined});
  });
  await app.tapButton(/See all ranks/);
  await app.getText('Something went wrong').waitFor();
  await inspectState('tab-render-error');
}

async function visitFreeLimits(app, inspectState) {
  await app.completeOnboarding();
  await app.scanPhoto(getSamplePath('forest'));
  await app.saveMatches(3);
  await app.tapButton('Back');
  await app.scanSamples(['coffee']);
  await app.scanPhoto(getSamplePath('sunset'));
  await app.saveMatches(3);
  await inspectState('paywall-wardrobe');
  await app.tapButton('Close');
  await app.tapButton('Back');
  await inspectState('home-no-matches');
  await app.tapButton(/^Scan a photo/);
  await inspectState('paywall-quota');
  await app.tapButton('Close');

  await app.openTab('Wardrobe');
  await scrollToCenter(app.getText('Your Wardrobe is full'));
  await inspectState('wardrobe-full');
  await app.openTab('Atlas');
  await app.tiles.first().click();
  await scrollToCenter(app.getText('Similar in your Atlas'));
  await inspectState('detail-similar');
  await app.tapButton('Share');
  await inspectState('share-without-match');
  await app.tapButton('Close');
  await app.setPanelCheckbox('Fail storage writes', true);
  await app.tapButton('Back');
  await app.openTab('Home');
  await app.tapButton('Reveal the Scent of the Day');
  await inspectState('write-failed');
}

/** Together the tours visit every screen and state, and await `inspectState(stateName)` in each. */
export const TOURS = {
  onboarding: visitOnboarding,
  scan: visitScan,
  game: visitGame,
  paywall: visitPaywall,
  limits: visitFreeLimits,
  history: visitHistory,
  settings: visitSettings,
  tabError: visitTabError,
};
