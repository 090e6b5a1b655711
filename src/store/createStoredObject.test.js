import { createTestDevice } from '../../dev/jest/createTestDevice';
import { createStoredObject } from './createStoredObject';

const KEY = 'subject';

async function storeFirstVersion() {
  const { storage } = createTestDevice().services;
  const storedObject = createStoredObject(storage, KEY, jest.fn());
  await storedObject.write({ note: 'first' });
  await storedObject.read();
  return { storage, storedObject };
}

const readAfterRestart = (storage) => createStoredObject(storage, KEY, jest.fn()).read();

it('resolves a write before the replaced chunks are removed', async () => {
  const { storage, storedObject } = await storeFirstVersion();
  jest.spyOn(storage, 'removeItem').mockReturnValue(new Promise(() => {}));

  await storedObject.write({ note: 'second' });

  expect(await readAfterRestart(storage)).toEqual({ note: 'second' });
});

it('removes the replaced chunks before the next operation', async () => {
  const { storage, storedObject } = await storeFirstVersion();
  await storedObject.write({ note: 'second' });

  await storedObject.read();

  const keys = await storage.getAllKeys();
  expect(keys.filter((key) => key.startsWith(`${KEY}/`))).toHaveLength(1);
});

it('keeps the chunks of a manifest that was stored although its write failed', async () => {
  const { storage, storedObject } = await storeFirstVersion();
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    if (key === KEY) {
      throw new Error('Storage failure');
    }
  };

  await expect(storedObject.write({ note: 'second' })).rejects.toThrow('Storage failure');

  expect(await storedObject.read()).toEqual({ note: 'second' });
});
