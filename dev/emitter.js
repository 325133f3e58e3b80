/** With `shouldKeepUnheard`, a value that is emitted before anyone listens goes to the first subscriber. */
export function createEmitter({ shouldKeepUnheard = false } = {}) {
  const listeners = new Set();
  const unheardValues = [];

  return {
    emit(value) {
      if (listeners.size === 0 && shouldKeepUnheard) {
        unheardValues.push(value);
      }
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      unheardValues.splice(0).forEach((value) => listener(value));
      return () => void listeners.delete(listener);
    },
  };
}
