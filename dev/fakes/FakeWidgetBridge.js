import {Emitter} from './Emitter';

export class FakeWidgetBridge {
  snapshot = null;
  emitter = new Emitter();

  async writeSnapshot(snapshot) {
    this.snapshot = snapshot;
    this.emitter.emit(snapshot);
  }

  // Bound, so that it can be passed to useSyncExternalStore.
  subscribe = listener => this.emitter.subscribe(listener);
}
