import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildDatePickerProps } from '../../dev/jest/datePickerProps';
import { DatePickerSheet } from './DatePickerSheet';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

const selectDate = (date) =>
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('confirms the selected date on Done', () => {
  const props = buildDatePickerProps();
  render(<DatePickerSheet {...props} />);
  selectDate(new Date('2027-02-06T12:00:00Z'));

  pressButton('Done');

  expect(props.onConfirm.mock.calls).toEqual([['2027-02-06']]);
});

test('confirms the nearest permitted date when the initial value is out of range', () => {
  const props = buildDatePickerProps({ minimumDate: '2027-03-01' });
  render(<DatePickerSheet {...props} />);

  pressButton('Done');

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-01');
});

test('starts from the given time when the mode changes', () => {
  const timeProps = buildDatePickerProps({ mode: 'time', value: '11:59' });
  render(<DatePickerSheet {...buildDatePickerProps()} />);
  selectDate(new Date('2027-02-06T12:00:00Z'));
  screen.rerender(<DatePickerSheet {...timeProps} />);

  pressButton('Done');

  expect(timeProps.onConfirm).toHaveBeenCalledWith('11:59');
});

test('reports a dismissal on Close', () => {
  const props = buildDatePickerProps();
  render(<DatePickerSheet {...props} />);

  pressButton('Close');

  expect(props.onDismiss).toHaveBeenCalled();
});
