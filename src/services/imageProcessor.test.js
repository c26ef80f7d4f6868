import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Images} from 'react-native-nitro-image';
import {createImageProcessor} from './imageProcessor';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn()},
}));

const MAX_SIDE = 512;
const PHOTO = {uri: 'file:///photo.jpg', width: 4000, height: 2000};
const DOWNSCALED_URI = 'file:///cache/downscaled.png';

const {downscalePhoto} = createImageProcessor();

function mockRawPixels(pixelFormat, bytes = [1, 2, 3, 4, 5, 6, 7, 8]) {
  const {buffer} = Uint8Array.from(bytes);
  Images.loadFromFileAsync.mockResolvedValue({
    toRawPixelDataAsync: async () => ({
      buffer,
      width: 2,
      height: 1,
      pixelFormat,
    }),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  ImageResizer.createResizedImage.mockResolvedValue({uri: DOWNSCALED_URI});
  mockRawPixels('RGBA');
});

test('downscalePhoto returns the uri and the dimensions of the copy', async () => {
  expect(await downscalePhoto(PHOTO, MAX_SIDE)).toMatchObject({
    uri: DOWNSCALED_URI,
    width: 2,
    height: 1,
  });
});

test('downscalePhoto writes a PNG, which keeps transparency', async () => {
  await downscalePhoto(PHOTO, MAX_SIDE);
  expect(ImageResizer.createResizedImage.mock.lastCall).toContain('PNG');
});

test('downscalePhoto decodes only the downscaled copy', async () => {
  await downscalePhoto(PHOTO, MAX_SIDE);
  expect(Images.loadFromFileAsync.mock.calls).toEqual([[DOWNSCALED_URI]]);
});

// Android returns RGBA. iOS returns any of the four.
test.each([
  ['RGBA', [1, 2, 3, 4, 5, 6, 7, 8]],
  ['BGRA', [3, 2, 1, 4, 7, 6, 5, 8]],
  ['ARGB', [4, 1, 2, 3, 8, 5, 6, 7]],
  ['ABGR', [4, 3, 2, 1, 8, 7, 6, 5]],
])('downscalePhoto returns %s pixels as RGBA', async (pixelFormat, bytes) => {
  mockRawPixels(pixelFormat, bytes);
  const {pixels} = await downscalePhoto(PHOTO, MAX_SIDE);
  expect(pixels).toEqual(Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8));
});

test.each(['unknown', 'RGB'])(
  'downscalePhoto rejects pixelFormat %s',
  async pixelFormat => {
    mockRawPixels(pixelFormat);
    await expect(downscalePhoto(PHOTO, MAX_SIDE)).rejects.toThrow(
      `got ${pixelFormat}`,
    );
  },
);

test('downscalePhoto rejects an undecodable photo', async () => {
  const error = new Error('Unable to load source image from path');
  ImageResizer.createResizedImage.mockRejectedValue(error);
  await expect(downscalePhoto(PHOTO, MAX_SIDE)).rejects.toBe(error);
});

test('downscalePhoto rejects a side that scales below 1 px before resizing', async () => {
  const photo = {...PHOTO, width: 20000, height: 16};
  await expect(downscalePhoto(photo, MAX_SIDE)).rejects.toThrow('20000x16');
  expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();
});
