import { validateCustomReminder } from '../../../server/src/domain/reminders';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { convertToInstant, convertToWallClock } from '../../utils/timezones';

const MESSAGES = {
  title: { required: 'Say what to remind you of' },
  fireAt: { required: 'Choose a date and time', in_past: 'Choose a time that’s still ahead' },
};

export const describeFieldError = ({ field, code }) => ({
  name: field in MESSAGES ? field : 'title',
  message: MESSAGES[field]?.[code] ?? 'This couldn’t be saved. Check it and try again',
});

export const convertToValues = (reminder, timezone) => ({
  title: reminder?.title ?? '',
  fireAt: reminder ? convertToWallClock(reminder.fireAt, timezone) : null,
});

export const convertToFields = ({ title, fireAt }, timezone) => ({
  title: title.trim(),
  fireAt: fireAt && convertToInstant(fireAt, timezone),
});

export const buildSchema = (timezone) =>
  buildRecordSchema(
    (values) => validateCustomReminder(convertToFields(values, timezone), Date.now()),
    describeFieldError,
  );
