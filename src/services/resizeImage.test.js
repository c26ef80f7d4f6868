import ImageResizer from '@bam.tech/react-native-image-resizer';
import {resizeImage} from './resizeImage';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

test('resizeImage requests a cached copy within maxSide, with no metadata', async () => {
  const outputPath = undefined;
  const keepMeta = false;
  await resizeImage('file:///photo.heic', {maxSide: 512, format: 'PNG'});
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///photo.heic',
    512,
    512,
    'PNG',
    expect.any(Number),
    0,
    outputPath,
    keepMeta,
    {mode: 'contain', onlyScaleDown: true},
  );
});
