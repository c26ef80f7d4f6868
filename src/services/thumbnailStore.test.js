import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {createThumbnailStore} from './thumbnailStore';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  LibraryDirectoryPath: '/app/Library',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const SOURCE_URI = 'file:///cache/downscaled.png';
const JPEG_PATH = '/cache/thumbnail.jpg';

describe.each([
  {
    platform: 'ios',
    directory: '/app/Library/Application Support/thumbnails',
    uri: 'file:///app/Library/Application%20Support/thumbnails/scan-1.jpg',
  },
  {
    platform: 'android',
    directory: '/app/no_backup/thumbnails',
    uri: 'file:///app/no_backup/thumbnails/scan-1.jpg',
  },
])('on $platform', ({platform, directory, uri}) => {
  const path = `${directory}/scan-1.jpg`;
  let store;

  beforeEach(() => {
    jest.resetAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    ImageResizer.createResizedImage.mockResolvedValue({path: JPEG_PATH});
    exists.mockResolvedValue(true);
    store = createThumbnailStore();
  });

  test('saveThumbnail returns a file name with no directory', async () => {
    expect(await store.saveThumbnail('scan-1', SOURCE_URI)).toBe('scan-1.jpg');
  });

  test('saveThumbnail encodes a JPEG', async () => {
    await store.saveThumbnail('scan-1', SOURCE_URI);
    expect(ImageResizer.createResizedImage.mock.lastCall).toContain('JPEG');
  });

  test('saveThumbnail moves the file out of the cache', async () => {
    await store.saveThumbnail('scan-1', SOURCE_URI);
    expect(moveFile).toHaveBeenCalledWith(JPEG_PATH, path);
  });

  test('saveThumbnail creates a directory that is excluded from backup', async () => {
    await store.saveThumbnail('scan-1', SOURCE_URI);
    expect(mkdir).toHaveBeenCalledWith(directory, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('saveThumbnail rejects when the write fails', async () => {
    moveFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(store.saveThumbnail('scan-1', SOURCE_URI)).rejects.toThrow(
      'ENOSPC',
    );
  });

  test('getThumbnailUri returns an encoded file uri', async () => {
    expect(await store.getThumbnailUri('scan-1.jpg')).toBe(uri);
  });

  test('getThumbnailUri returns null for a missing file', async () => {
    exists.mockResolvedValue(false);
    expect(await store.getThumbnailUri('scan-1.jpg')).toBeNull();
  });

  test('deleteThumbnail deletes the file', async () => {
    await store.deleteThumbnail('scan-1.jpg');
    expect(unlink).toHaveBeenCalledWith(path);
  });

  test('deleteThumbnail ignores a missing file', async () => {
    exists.mockResolvedValue(false);
    await store.deleteThumbnail('scan-1.jpg');
    expect(unlink).not.toHaveBeenCalled();
  });

  test('listThumbnails returns the file names in the directory', async () => {
    readdir.mockResolvedValue(['scan-1.jpg']);
    expect(await store.listThumbnails()).toEqual(['scan-1.jpg']);
    expect(readdir).toHaveBeenCalledWith(directory);
  });

  test('listThumbnails is empty before the first save', async () => {
    exists.mockResolvedValue(false);
    expect(await store.listThumbnails()).toEqual([]);
  });
});
