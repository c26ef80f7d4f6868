import sharp from 'sharp';
import {FRAGRANCES} from '../src/data/catalog';
import {getSamplePath} from './support/AppDriver';
import {expect, test} from './support/fixtures';

test.beforeEach(({app}) => app.completeOnboarding());

test('a scan reopens from History after a restart with the same matches', async ({
  app,
  page,
}) => {
  await app.scanPhoto();
  const expectedMatches = await app.readMatches();
  await page.reload();

  await app.tapButton('See all scans');
  await app.tapButton(/^Open scan/);

  await expect(app.getControl('img', 'Your photo')).toBeVisible();
  expect(await app.readMatches()).toEqual(expectedMatches);
});

test('a region preference limits the matches of the next scan', async ({
  app,
}) => {
  await app.tapButton('Settings');
  await app.tapButton(/^Match preferences/);
  await app.getControl('checkbox', 'Brazilian').click();
  await app.tapButton('Done');
  await app.tapButton('Back');

  await app.scanPhoto();

  const regions = (await app.readMatches()).map(
    match =>
      FRAGRANCES.find(({name, house}) => match.name === `${name} by ${house}`)
        .region,
  );
  expect(regions).toEqual(['Brazilian', 'Brazilian', 'Brazilian']);
});

test('From your Wardrobe puts the scent saved for a photo first for that photo', async ({
  app,
  page,
}) => {
  await app.scanPhoto(getSamplePath('coffee'));
  await app.saveMatches(2);
  await app.tapButton('Back');
  await app.scanPhoto(getSamplePath('forest'));
  await app.saveMatches(1);
  const expectedLabel = await app
    .getControl('button', /Vibe Score/)
    .getAttribute('aria-label');

  await app.tapButton(/^From your Wardrobe/);

  await expect(page.getByTestId('wardrobe-match')).toHaveCount(3);
  await expect(page.getByTestId('wardrobe-match').first()).toHaveAccessibleName(
    expectedLabel,
  );
});

test('a full swipe deletes a Wardrobe item', async ({app}) => {
  await app.scanPhoto();
  await app.saveMatches(1);
  await app.tapButton('Back');
  await app.openTab('Wardrobe');

  await app.swipeFirstWardrobeItem(320);

  await expect(app.getText('Save matches you love here')).toBeVisible();
});

test('the share card is a PNG 1080 px wide', async ({app, page}) => {
  await app.scanPhoto();
  await app.tapButton(/^Share /);
  const pendingDownload = page.waitForEvent('download');

  await app.tapButton('Share card');

  const download = await pendingDownload;
  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
  });
});

test('the Atlas mounts at most 60 of its 578 tiles at any scroll position', async ({
  app,
}) => {
  await app.selectPanelOption('Size', '430x932');
  await app.openTab('Atlas');

  const {labels, maxTileCount} = await app.scrollThroughAtlas();

  expect(labels).toHaveLength(578);
  expect(maxTileCount).toBeLessThanOrEqual(60);
});

test('a narrow window shows the app without the dev panel', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 844});

  await expect(app.panel).toBeHidden();
  expect(await app.phone.boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 390,
    height: 844,
  });
});
