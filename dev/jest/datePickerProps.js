/* eslint-env jest */

export const buildDatePickerProps = (overrides) => ({
  mode: 'date',
  title: 'Starts',
  value: '2027-01-23',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
  ...overrides,
});
