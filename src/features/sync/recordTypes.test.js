import { SETTINGS_PATHS, WRITE_TARGETS } from '../../store/collections';
import { RECORD_TYPES } from './recordTypes';

it('has a record type for everything that the queue can hold', () => {
  const expectedNames = Object.keys({ ...WRITE_TARGETS, ...SETTINGS_PATHS }).sort();

  expect(Object.keys(RECORD_TYPES).sort()).toEqual(expectedNames);
});
