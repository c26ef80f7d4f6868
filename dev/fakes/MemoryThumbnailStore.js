export class MemoryThumbnailStore {
  /** File name to uri. */
  files = {};

  async saveThumbnail(scanId, uri) {
    const fileName = `${scanId}.jpg`;
    this.files[fileName] = uri;
    return fileName;
  }

  async getThumbnailUri(fileName) {
    return this.files[fileName] ?? null;
  }

  async deleteThumbnail(fileName) {
    delete this.files[fileName];
  }

  async listThumbnails() {
    return Object.keys(this.files);
  }
}
