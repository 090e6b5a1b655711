import { createStoredObject } from './createStoredObject';

// Chunk keys continue with a slash.
const QUEUE_KEY_PATTERN = /^queue:[^/]+$/;

async function listStoredQueues({ storage, reportError }) {
  const keys = (await storage.getAllKeys()).filter((key) => QUEUE_KEY_PATTERN.test(key));
  return keys.map((key) => createStoredObject(storage, key, reportError));
}

/** Counts the writes that expired sessions left on the phone. Call it only while signed out. */
export async function countWritesInStorage(services) {
  const queues = await Promise.all((await listStoredQueues(services)).map(({ read }) => read()));
  return queues.reduce((sum, { pending, rejected }) => sum + pending.length + rejected.length, 0);
}

export async function removeQueuesFromStorage(services) {
  await Promise.all((await listStoredQueues(services)).map(({ remove }) => remove()));
}
