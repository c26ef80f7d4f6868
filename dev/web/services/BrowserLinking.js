import {FakeLinking} from '../../fakes/FakeLinking';

export class BrowserLinking extends FakeLinking {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  }
}
