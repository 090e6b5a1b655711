import { createSerialRunner } from './createSerialRunner';
import { generateId } from './writes';

// Android cannot read back a value of about 2 MB. A UTF-16 code unit is at most 3 bytes of UTF-8.
const CHUNK_LENGTH = 300_000;

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (isHighSurrogate(text.charCodeAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores an object of any size atomically. Each changed property is written as chunks under new
 * keys, and then one manifest under `key` switches to them. After a failure or a crash, the
 * previous object is still whole.
 *
 * @param {import('../services/types').StorageService} storage
 */
export function createStoredObject(storage, key, reportError) {
  const runSerially = createSerialRunner();
  const chunkKeyPrefix = `${key}/`;
  let stored = { object: {}, manifest: {} };

  async function readProperty(chunkKeys) {
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
    if (chunks.includes(null)) {
      throw new Error(`A chunk of key (${key}) is missing`);
    }
    return JSON.parse(chunks.join(''));
  }

  async function writeProperty(value) {
    const chunkKeys = [];
    for (const chunk of splitIntoChunks(JSON.stringify(value))) {
      const chunkKey = chunkKeyPrefix + generateId();
      await storage.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    return chunkKeys;
  }

  async function removeUnusedChunks() {
    const usedKeys = Object.values(stored.manifest).flat();
    for (const storedKey of await storage.getAllKeys()) {
      if (storedKey.startsWith(chunkKeyPrefix) && !usedKeys.includes(storedKey)) {
        await storage.removeItem(storedKey);
      }
    }
  }

  async function readObject() {
    const manifest = JSON.parse(await storage.getItem(key));
    if (!manifest) {
      return null;
    }
    const object = {};
    for (const [name, chunkKeys] of Object.entries(manifest)) {
      object[name] = await readProperty(chunkKeys);
    }
    stored = { object, manifest };
    return object;
  }

  async function writeObject(object) {
    const manifest = {};
    for (const [name, value] of Object.entries(object)) {
      const isUnchanged = value === stored.object[name];
      manifest[name] = isUnchanged ? stored.manifest[name] : await writeProperty(value);
    }
    await storage.setItem(key, JSON.stringify(manifest));
    stored = { object, manifest };
  }

  async function removeObject() {
    await storage.removeItem(key);
    stored = { object: {}, manifest: {} };
    await removeUnusedChunks();
  }

  return {
    read: () => runSerially(readObject),
    write(object) {
      // redux-persist keeps mutating the object that it passes.
      const snapshot = { ...object };
      const result = runSerially(() => writeObject(snapshot));
      // The caller does not wait for the removal, and the next write removes what it leaves.
      // A failed write skips it, because the manifest in storage is then unknown.
      runSerially(() => result.then(removeUnusedChunks)).catch(reportError);
      return result;
    },
    remove: () => runSerially(removeObject),
  };
}
