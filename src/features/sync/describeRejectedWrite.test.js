import { buildExpense, buildFlight, buildReminder } from '../../../dev/jest/builders';
import { buildCreate, buildUpdate } from '../../store';
import { describeRejectedWrite } from './describeRejectedWrite';

const timeFormat = { timezone: 'America/New_York', is24Hour: false };

const describeWrite = (write, problem = { code: 'forbidden' }) =>
  describeRejectedWrite(
    { write: { label: '', ...write }, problem, dependents: [] },
    { timeFormat },
  );

const listLines = (write) =>
  describeWrite(write).values.map(({ label, text }) => `${label}: ${text}`);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));

it("lists a new booking's values in its own time zones", () => {
  const write = buildCreate('travelItems', buildFlight({ confirmation: 'K7Q2PD' }));

  expect(listLines({ ...write, label: 'Southwest' })).toEqual([
    'Flight number: WN 1482',
    'From: SAN',
    'Departs: Fri, Jan 22 · 4:10\u00a0PM PST',
    'To: TUS',
    'Arrives: Fri, Jan 22 · 6:25\u00a0PM MST',
    'Confirmation: K7Q2PD',
  ]);
});

it.each([
  ['players', { addAllergies: ['peanuts'] }, 'Allergies added: peanuts'],
  ['tournaments', { status: 'entered' }, 'Status: Entered'],
  ['tournaments', { entryDeadline: null }, 'Entry deadline: None'],
  ['checklistItems', { done: false }, 'Done: No'],
  ['reminders', { status: 'cancelled' }, 'Status: Cancelled'],
  ['expenses', { refundCents: 2500 }, 'Refund: 25.00'],
  ['user', { notifyByEmail: false }, 'E-mail: Off'],
  ['family', { currency: 'EUR' }, 'Currency: EUR'],
])('says what an update of %s changed: %j', (collection, fields, expectedLine) => {
  expect(listLines(buildUpdate(collection, 'id', fields))).toEqual([expectedLine]);
});

it('says that a college step was unchecked', () => {
  expect(listLines(buildCreate('collegeSteps', { id: 'id', done: false }))).toEqual(['Done: No']);
});

it('shortens a long note in the title', () => {
  const note = 'Strings and grips '.repeat(20);

  const { title } = describeWrite({
    ...buildCreate('expenses', buildExpense({ note })),
    label: note,
  });

  expect(title).toMatch(/^.{1,60}…$/);
});

it('names the field that was not accepted', () => {
  const problem = { code: 'validation_failed', errors: [{ field: 'fireAt', code: 'in_past' }] };

  const { reason } = describeWrite(buildCreate('reminders', buildReminder()), problem);

  expect(reason).toBe('When: this has already passed.');
});
