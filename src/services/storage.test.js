import { storage } from './storage';

test('returns a stored value', async () => {
  await storage.setItem('queue', '[]');

  expect(await storage.getItem('queue')).toBe('[]');
});

test('omits a removed item from the keys', async () => {
  await storage.setItem('cursor', '7');

  await storage.removeItem('cursor');

  expect(await storage.getAllKeys()).not.toContain('cursor');
});
