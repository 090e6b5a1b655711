import { addAllergy } from './allergies';

test('trims a typed allergy', () => {
  expect(addAllergy([], '  Raw   kiwi ')).toEqual(['Raw kiwi']);
});

test("stores a typed common allergy in its chip's spelling", () => {
  expect(addAllergy([], 'Tree Nuts')).toEqual(['tree nuts']);
});

test.each(['  ', 'KIWI'])('ignores the blank or repeated text "%s"', (text) => {
  expect(addAllergy(['kiwi'], text)).toEqual(['kiwi']);
});
