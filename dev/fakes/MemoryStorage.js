export class MemoryStorage {
  constructor(initialValues = {}) {
    this.values = {...initialValues};
  }

  async getItem(key) {
    return this.values[key] ?? null;
  }

  async setMany(entries) {
    Object.assign(this.values, entries);
  }
}
