export class BrowserNetwork {
  isAirplaneMode = false;

  async isOffline() {
    return this.isAirplaneMode || !navigator.onLine;
  }
}
