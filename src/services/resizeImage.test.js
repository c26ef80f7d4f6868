import ImageResizer from '@bam.tech/react-native-image-resizer';
import {resizeImage} from './resizeImage';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

test('resizeImage asks for a cached copy within maxSide, with no metadata', async () => {
  await resizeImage('file:///photo.heic', {maxSide: 512, format: 'PNG'});
  const [
    uri,
    width,
    height,
    format,
    ,
    rotation,
    outputPath,
    keepMeta,
    options,
  ] = ImageResizer.createResizedImage.mock.lastCall;
  expect({
    uri,
    width,
    height,
    format,
    rotation,
    outputPath,
    keepMeta,
    options,
  }).toEqual({
    uri: 'file:///photo.heic',
    width: 512,
    height: 512,
    format: 'PNG',
    rotation: 0,
    outputPath: undefined,
    keepMeta: false,
    options: {mode: 'contain', onlyScaleDown: true},
  });
});
