import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {resizeImage} from './resizeImage';

const THUMBNAIL_OPTIONS = {maxSide: 512, format: 'JPEG'};

function getThumbnailDirectory() {
  if (Platform.OS === 'ios') {
    return `${LibraryDirectoryPath}/Application Support/thumbnails`;
  }
  // The library has no constant for noBackupFilesDir, the sibling of filesDir
  // that Android leaves out of backups and device transfers.
  return DocumentDirectoryPath.replace(/files$/, 'no_backup/thumbnails');
}

export function createThumbnailStore() {
  // Callers store only file names: the iOS container can move on an update.
  const directory = getThumbnailDirectory();
  const getPath = fileName => `${directory}/${fileName}`;

  return {
    async saveThumbnail(scanId, uri) {
      const fileName = `${scanId}.jpg`;
      await mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
      const thumbnail = await resizeImage(uri, THUMBNAIL_OPTIONS);
      await moveFile(thumbnail.path, getPath(fileName));
      return fileName;
    },

    async getThumbnailUri(fileName) {
      const path = getPath(fileName);
      return (await exists(path)) ? encodeURI(`file://${path}`) : null;
    },

    async deleteThumbnail(fileName) {
      const path = getPath(fileName);
      if (await exists(path)) {
        await unlink(path);
      }
    },

    async listThumbnails() {
      return (await exists(directory)) ? readdir(directory) : [];
    },
  };
}
