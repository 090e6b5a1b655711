/** Returns a function that runs async tasks one at a time, in call order. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();

  return function runSerially(task) {
    const result = lastTask.then(() => task());
    // The caller receives the failure; the next task starts regardless.
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
