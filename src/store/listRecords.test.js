import { listRecords } from './listRecords';

test('returns the same array for the same collection', () => {
  const collection = { first: { id: 'first' } };

  expect(listRecords(collection)).toBe(listRecords(collection));
});

test('lists the records of a changed collection', () => {
  const collection = { first: { id: 'first' } };
  listRecords(collection);

  const records = listRecords({ ...collection, second: { id: 'second' } });

  expect(records).toEqual([{ id: 'first' }, { id: 'second' }]);
});

test('throws when a caller sorts the shared array in place', () => {
  const records = listRecords({ second: { id: 'second' }, first: { id: 'first' } });

  expect(() => records.sort()).toThrow(TypeError);
});
