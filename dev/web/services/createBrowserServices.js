import {createFakeServices} from '../../fakes/createFakeServices';
import {FakeBilling} from '../../fakes/FakeBilling';
import {BrowserClock} from './BrowserClock';
import {BrowserImageProcessor} from './BrowserImageProcessor';
import {BrowserLinking} from './BrowserLinking';
import {BrowserNetwork} from './BrowserNetwork';
import {BrowserPhotoPicker} from './BrowserPhotoPicker';
import {BrowserSceneModel} from './BrowserSceneModel';
import {BrowserSharing} from './BrowserSharing';
import {BrowserStorage} from './BrowserStorage';
import {BrowserThumbnailStore} from './BrowserThumbnailStore';

export function createBrowserServices() {
  const clock = new BrowserClock();

  return createFakeServices({
    billing: new FakeBilling({storage: new BrowserStorage('store:'), clock}),
    clock,
    imageProcessor: new BrowserImageProcessor(),
    linking: new BrowserLinking(),
    network: new BrowserNetwork(),
    photoPicker: new BrowserPhotoPicker(),
    sceneModel: new BrowserSceneModel(),
    sharing: new BrowserSharing(),
    storage: new BrowserStorage('app:'),
    thumbnailStore: new BrowserThumbnailStore(),
  });
}
