import {Emitter} from './Emitter';

export class FakeBackButton {
  emitter = new Emitter();

  subscribeToPress(listener) {
    return this.emitter.subscribe(listener);
  }

  emitPress() {
    this.emitter.emit();
  }
}
