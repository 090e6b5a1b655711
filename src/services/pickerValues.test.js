import { formatPickerValue, toPickerProps } from './pickerValues';

test.each([
  ['date', '2012-02-29'],
  ['date', '2027-03-14'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('round-trips the %s %s', (mode, value) => {
  const pickerProps = toPickerProps({ mode, value });

  expect(formatPickerValue(mode, pickerProps.value)).toBe(value);
});

test('lowers a value that is after the maximum date', () => {
  const { value } = toPickerProps({ mode: 'date', value: '2027-05-01', maximumDate: '2027-04-30' });

  expect(formatPickerValue('date', value)).toBe('2027-04-30');
});

test('applies no date limit to a time', () => {
  const pickerProps = toPickerProps({ mode: 'time', value: '09:00', minimumDate: '2027-04-30' });

  expect(pickerProps.minimumDate).toBeUndefined();
});
