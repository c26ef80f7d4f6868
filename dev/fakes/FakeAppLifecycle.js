import {Emitter} from './Emitter';

export class FakeAppLifecycle {
  emitter = new Emitter();

  subscribeToForeground(listener) {
    return this.emitter.subscribe(listener);
  }

  emitForeground() {
    this.emitter.emit();
  }
}
