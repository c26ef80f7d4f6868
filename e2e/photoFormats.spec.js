import sharp from 'sharp';
import {getSamplePath} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const loadSample = () => sharp(getSamplePath('mountain'));
const createFlatImage = (side, background) =>
  sharp({create: {width: side, height: side, channels: 4, background}});

const READABLE_IMAGES = {
  'a CMYK JPEG': () => loadSample().toColorspace('cmyk').jpeg(),
  'a grayscale WebP': () => loadSample().grayscale().webp(),
  'a panorama': () => loadSample().resize(4000, 400).jpeg(),
  'a solid color': () => createFlatImage(16, 'red').png(),
};

const UNREADABLE_IMAGES = {
  'a white frame': () => createFlatImage(64, 'white').jpeg(),
  'a transparent image': () => createFlatImage(64, '#FF000000').png(),
  'a 15 px image': () => createFlatImage(15, 'red').png(),
};

async function createFile(image) {
  return {
    name: 'photo',
    mimeType: 'application/octet-stream',
    buffer: await image.toBuffer(),
  };
}

test.beforeEach(({app}) => app.completeOnboarding());

for (const [description, createImage] of Object.entries(READABLE_IMAGES)) {
  test(`${description} gets matches`, async ({app}) => {
    await app.scanPhoto(await createFile(createImage()));

    await expect(app.matchCards).toHaveCount(3);
  });
}

for (const [description, createImage] of Object.entries(UNREADABLE_IMAGES)) {
  test(`${description} shows the error`, async ({app}) => {
    await app.tapButton(/^Scan a photo/);
    await app.choosePhoto(await createFile(createImage()));

    await app.tapButton('Find my scents');

    await expect(
      app.getText("Couldn't read this photo, try another"),
    ).toBeVisible();
  });
}

test('a photo rotated by its EXIF tag gets the matches of the upright photo', async ({
  app,
}) => {
  const jpegOptions = {quality: 100, chromaSubsampling: '4:4:4'};
  await app.scanPhoto(await createFile(loadSample().jpeg(jpegOptions)));
  const expectedMatches = await app.readMatches();
  await app.tapButton('Back');

  await app.scanPhoto(
    await createFile(
      loadSample().rotate(-90).withMetadata({orientation: 6}).jpeg(jpegOptions),
    ),
  );

  expect(await app.readMatches()).toEqual(expectedMatches);
});
