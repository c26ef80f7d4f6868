export class FakeNetwork {
  isConnected = true;

  async isOffline() {
    return !this.isConnected;
  }
}
