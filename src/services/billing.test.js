import { billing } from './billing';

test('has no offer', async () => {
  expect(await billing.getOffer()).toBeNull();
});

test('rejects a purchase', async () => {
  await expect(billing.purchase()).rejects.toThrow('requires an offer');
});

test.each(['restore', 'getStatus'])('%s finds no receipt', async (method) => {
  expect(await billing[method]()).toEqual({ receipt: null });
});
