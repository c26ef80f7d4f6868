import {Emitter} from './Emitter';

export class FakeLinking {
  openedUrls = [];
  settingsOpenCount = 0;
  initialUrl = null;
  emitter = new Emitter();

  async openUrl(url) {
    this.openedUrls.push(url);
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async getInitialUrl() {
    return this.initialUrl;
  }

  subscribeToUrls(listener) {
    return this.emitter.subscribe(listener);
  }

  emitUrl(url) {
    this.emitter.emit(url);
  }
}
