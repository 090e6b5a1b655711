import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { buildDatePickerProps } from '../../dev/jest/datePickerProps';
import { DatePickerDialog } from './DatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('confirms the chosen date', () => {
  const props = buildDatePickerProps();
  render(<DatePickerDialog {...props} />);

  getDialog().onValueChange({}, new Date('2027-02-06T12:00:00Z'));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-02-06');
});

test('reports a dismissal', () => {
  const props = buildDatePickerProps();
  render(<DatePickerDialog {...props} />);

  getDialog().onDismiss();

  expect(props.onDismiss).toHaveBeenCalled();
});

test('does not reopen on a re-render', () => {
  render(<DatePickerDialog {...buildDatePickerProps()} />);

  screen.rerender(<DatePickerDialog {...buildDatePickerProps({ value: '2027-01-24' })} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('confirms through the latest callback', () => {
  const latestProps = buildDatePickerProps();
  render(<DatePickerDialog {...buildDatePickerProps()} />);
  screen.rerender(<DatePickerDialog {...latestProps} />);

  getDialog().onValueChange({}, new Date('2027-02-06T12:00:00Z'));

  expect(latestProps.onConfirm).toHaveBeenCalled();
});

test('opens the time dialog when the mode changes', () => {
  render(<DatePickerDialog {...buildDatePickerProps()} />);

  screen.rerender(<DatePickerDialog {...buildDatePickerProps({ mode: 'time', value: '11:59' })} />);

  expect(getDialog().mode).toBe('time');
});

test('closes the dialog on unmount', () => {
  render(<DatePickerDialog {...buildDatePickerProps()} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('does not report the dismissal that an unmount causes', () => {
  const props = buildDatePickerProps();
  render(<DatePickerDialog {...props} />);
  screen.unmount();

  getDialog().onDismiss();

  expect(props.onDismiss).not.toHaveBeenCalled();
});
