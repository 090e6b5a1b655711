import moment from 'moment-timezone';
import { formatPickerValue, toPickerProps } from './pickerValues';

const NEW_YORK = 'America/New_York';
// Istanbul and Caracas have changed their offset since the reference date of times.
const PHONE_TIMEZONES = [NEW_YORK, 'Europe/Istanbul', 'America/Caracas', 'Pacific/Kiritimati'];

/** The picker's own calendar, which knows only the props. */
const readAsPicker = ({ value, timeZoneName }) => moment.tz(value, timeZoneName);

describe.each(PHONE_TIMEZONES)('on a phone in %s', (timezone) => {
  test.each(['00:00', '02:30', '23:59'])('shows the time %s', (value) => {
    const pickerProps = toPickerProps({ mode: 'time', value }, timezone);

    expect(readAsPicker(pickerProps).format('HH:mm')).toBe(value);
  });

  test('returns the time that the user chose', () => {
    const pickerProps = toPickerProps({ mode: 'time', value: '09:00' }, timezone);

    const selection = readAsPicker(pickerProps).hour(17).toDate();

    expect(formatPickerValue(pickerProps, selection)).toBe('17:00');
  });

  test.each(['2012-02-29', '2027-03-14'])('shows the date %s', (value) => {
    const pickerProps = toPickerProps({ mode: 'date', value }, timezone);

    expect(readAsPicker(pickerProps).format('YYYY-MM-DD')).toBe(value);
  });

  test('returns the date that the user chose', () => {
    const pickerProps = toPickerProps({ mode: 'date', value: '2027-01-23' }, timezone);

    const selection = readAsPicker(pickerProps).month('July').toDate();

    expect(formatPickerValue(pickerProps, selection)).toBe('2027-07-23');
  });

  test("keeps a limit on its day in the phone's zone, where Android reads it", () => {
    const props = { mode: 'date', value: '2027-01-23', minimumDate: '2027-01-20' };

    const { minimumDate, timeZoneName } = toPickerProps(props, timezone);

    const limit = moment.tz(minimumDate, timeZoneName).startOf('day');
    expect(limit.tz(timezone).format('YYYY-MM-DD')).toBe('2027-01-20');
  });
});

test('lowers a value that is after the maximum date', () => {
  const props = { mode: 'date', value: '2027-05-01', maximumDate: '2027-04-30' };

  const pickerProps = toPickerProps(props, NEW_YORK);

  expect(formatPickerValue(pickerProps, pickerProps.value)).toBe('2027-04-30');
});

test('applies no date limit to a time', () => {
  const props = { mode: 'time', value: '09:00', minimumDate: '2027-04-30' };

  expect(toPickerProps(props, NEW_YORK).minimumDate).toBeUndefined();
});
