/** The storage service on localStorage. `prefix` separates the app's data from the fake store's. */
export class BrowserStorage {
  isReadFailing = false;
  isWriteFailing = false;

  constructor(prefix) {
    this.prefix = prefix;
  }

  async getItem(key) {
    if (this.isReadFailing) {
      throw new Error(`Read of ${key} failed: isReadFailing is true`);
    }
    return localStorage.getItem(this.prefix + key);
  }

  async setMany(entries) {
    if (this.isWriteFailing) {
      throw new Error('Write failed: isWriteFailing is true');
    }
    for (const [key, value] of Object.entries(entries)) {
      localStorage.setItem(this.prefix + key, value);
    }
  }

  deleteAllItems() {
    Object.keys(localStorage)
      .filter(key => key.startsWith(this.prefix))
      .forEach(key => localStorage.removeItem(key));
  }
}
