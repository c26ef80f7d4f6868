import {del, get, keys, set} from 'idb-keyval';

/** Keeps each thumbnail's data URI in IndexedDB. */
export class BrowserThumbnailStore {
  async saveThumbnail(scanId, uri) {
    const fileName = `${scanId}.jpg`;
    await set(fileName, uri);
    return fileName;
  }

  async getThumbnailUri(fileName) {
    return (await get(fileName)) ?? null;
  }

  deleteThumbnail(fileName) {
    return del(fileName);
  }

  listThumbnails() {
    return keys();
  }
}
