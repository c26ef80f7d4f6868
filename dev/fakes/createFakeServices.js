import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeBackButton} from './FakeBackButton';
import {FakeBilling} from './FakeBilling';
import {FakeClock} from './FakeClock';
import {FakeImageProcessor} from './FakeImageProcessor';
import {FakeLinking} from './FakeLinking';
import {FakeLocale} from './FakeLocale';
import {FakeNetwork} from './FakeNetwork';
import {FakeNotifier} from './FakeNotifier';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakeSceneModel} from './FakeSceneModel';
import {FakeSharing} from './FakeSharing';
import {FakeWidgetBridge} from './FakeWidgetBridge';
import {MemoryStorage} from './MemoryStorage';
import {MemoryThumbnailStore} from './MemoryThumbnailStore';

export function createFakeServices(overrides = {}) {
  return {
    animation: {hasNativeDriver: false},
    appLifecycle: new FakeAppLifecycle(),
    backButton: new FakeBackButton(),
    billing: new FakeBilling(),
    clock: new FakeClock(),
    imageProcessor: new FakeImageProcessor(),
    linking: new FakeLinking(),
    locale: new FakeLocale(),
    network: new FakeNetwork(),
    notifier: new FakeNotifier(),
    photoPicker: new FakePhotoPicker(),
    sceneModel: new FakeSceneModel(),
    sharing: new FakeSharing(),
    widgetBridge: new FakeWidgetBridge(),
    storage: new MemoryStorage(),
    thumbnailStore: new MemoryThumbnailStore(),
    ...overrides,
  };
}
