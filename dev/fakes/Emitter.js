export class Emitter {
  listeners = new Set();

  subscribe(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value) {
    [...this.listeners].forEach(listener => listener(value));
  }
}
