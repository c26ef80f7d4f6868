import {Emitter} from './Emitter';

export class FakeLinking {
  openedUrls = [];
  settingsOpenCount = 0;
  emitter = new Emitter();

  async openUrl(url) {
    this.openedUrls.push(url);
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  subscribeToUrls(listener) {
    return this.emitter.subscribe(listener);
  }

  emitUrl(url) {
    this.emitter.emit(url);
  }
}
