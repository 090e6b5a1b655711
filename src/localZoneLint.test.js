import { Linter } from 'eslint';
import config from '../.eslintrc';

const { rules } = config.overrides.find(({ files }) => files.includes('src/**'));

const listMessages = (code) =>
  new Linter()
    .verify(code, {
      parserOptions: { ecmaVersion: 'latest' },
      rules: { 'no-restricted-syntax': rules['no-restricted-syntax'] },
    })
    .map(({ message }) => message);

it.each([
  'new Date().getFullYear()',
  'date.setHours(12)',
  'date.getTimezoneOffset()',
  'new Date(instant).toLocaleString()',
  'new Date(2027, 0, 23)',
  'new Date(`${date}T${time}`)',
  "moment().format('YYYY-MM-DD')",
  'moment.utc(instant).local()',
])("ESLint forbids JavaScript's local zone in %s", (code) => {
  expect(listMessages(code)).toEqual([expect.stringContaining('local zone')]);
});

it.each(['new Date(date).getUTCDay()', 'new Date(`${date}T${time}Z`)', 'moment.utc(date)'])(
  'ESLint allows %s',
  (code) => {
    expect(listMessages(code)).toEqual([]);
  },
);
