import { COLLECTION_NAMES, SETTINGS_PATHS } from '../../store/collections';
import { RECORD_TYPES } from './recordTypes';

it('has a record type for everything that the queue can hold', () => {
  const expectedNames = [...COLLECTION_NAMES, ...Object.keys(SETTINGS_PATHS)].sort();

  expect(Object.keys(RECORD_TYPES).sort()).toEqual(expectedNames);
});
