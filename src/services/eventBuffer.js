/**
 * An emitter that holds its latest event while it has no listener. A link or a notification can
 * open the app before the component that handles it has mounted.
 */
export function createEventBuffer() {
  const listeners = new Set();
  let pendingEvent = null;

  function emit(event) {
    pendingEvent = listeners.size === 0 ? event : null;
    listeners.forEach((listener) => listener(event));
  }

  function subscribe(listener) {
    listeners.add(listener);
    if (pendingEvent !== null) {
      emit(pendingEvent);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return { emit, subscribe };
}
