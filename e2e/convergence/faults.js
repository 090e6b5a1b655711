const axios = require('axios');

const FAULT_PROBABILITIES = {
  droppedRequest: 0.05,
  droppedResponse: 0.05,
  reorderedRequest: 0.03,
  failedStorageCall: 0.01,
};

/** Injects faults into the network and the storage of devices, and counts them. */
function createFaultInjector(random) {
  const sendRequest = axios.getAdapter('http');
  const delayedRequests = [];
  const injector = { isEnabled: false, counts: {} };

  injector.countEvent = (name) => {
    injector.counts[name] = (injector.counts[name] ?? 0) + 1;
  };

  function shouldInject(name) {
    const isInjected = injector.isEnabled && random.nextBoolean(FAULT_PROBABILITIES[name]);
    if (isInjected) {
      injector.countEvent(name);
    }
    return isInjected;
  }

  injector.adapter = async (config) => {
    const timeoutError = new axios.AxiosError('Injected timeout', 'ECONNABORTED', config);
    if (shouldInject('droppedRequest')) {
      throw timeoutError;
    }
    if (shouldInject('reorderedRequest')) {
      delayedRequests.push(config);
      throw timeoutError;
    }
    if (shouldInject('droppedResponse')) {
      await sendRequest(config).catch(() => {});
      throw timeoutError;
    }
    return sendRequest(config);
  };

  /** Delivers the requests that timed out on their way, newest first and after later ones. */
  injector.deliverDelayedRequests = async () => {
    for (const config of delayedRequests.splice(0).reverse()) {
      await sendRequest(config).catch(() => {});
    }
  };

  /** Returns one app process's view of `storage`. Every call fails once the process is killed. */
  injector.wrapStorage = (storage, isKilled) => {
    const wrapMethod = (name) => [
      name,
      async (...args) => {
        await new Promise(setImmediate);
        if (isKilled() || shouldInject('failedStorageCall')) {
          throw new Error(`Injected failure of storage.${name}`);
        }
        return storage[name](...args);
      },
    ];
    return Object.fromEntries(['getItem', 'setItem', 'removeItem', 'getAllKeys'].map(wrapMethod));
  };

  return injector;
}

module.exports = { createFaultInjector };
