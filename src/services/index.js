import {createAppLifecycle} from './appLifecycle';
import {createBackButton} from './backButton';
import {createBilling} from './billing';
import {createClock} from './clock';
import {createImageProcessor} from './imageProcessor';
import {createLinking} from './linking';
import {createLocale} from './locale';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {createPhotoPicker} from './photoPicker';
import {createSceneModel} from './sceneModel';
import {createSharing} from './sharing';
import {createStorage} from './storage';
import {createThumbnailStore} from './thumbnailStore';
import {createWidgetBridge} from './widgetBridge';

export function createNativeServices() {
  const network = createNetwork();
  return {
    animation: {hasNativeDriver: true},
    appLifecycle: createAppLifecycle(),
    backButton: createBackButton(),
    billing: createBilling({network}),
    clock: createClock(),
    imageProcessor: createImageProcessor(),
    linking: createLinking(),
    locale: createLocale(),
    network,
    notifier: createNotifier(),
    photoPicker: createPhotoPicker(),
    sceneModel: createSceneModel(),
    sharing: createSharing(),
    storage: createStorage(),
    thumbnailStore: createThumbnailStore(),
    widgetBridge: createWidgetBridge(),
  };
}
