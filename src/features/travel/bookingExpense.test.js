import { buildExpense, buildFlight } from '../../../dev/jest/builders';
import { findBookingExpense } from './bookingExpense';

const expense = buildExpense();

function findExpense(savedFields, booking) {
  const flight = buildFlight({ expenseId: expense.id, ...savedFields });
  return findBookingExpense(buildFlight(booking), {
    travelItems: { [flight.id]: flight },
    expenses: { [expense.id]: expense },
  });
}

it('finds the expense of another leg of the confirmation', () => {
  expect(findExpense({ confirmation: 'K7Q2PD' }, { confirmation: 'k7q 2pd' })).toBe(expense);
});

it('keeps a booking’s expense when its confirmation number is edited', () => {
  expect(findExpense({}, { confirmation: 'OTHER', expenseId: expense.id })).toBe(expense);
});

it('does not join two bookings without a confirmation number', () => {
  expect(findExpense({ confirmation: '' }, { confirmation: '' })).toBeUndefined();
});

it('finds none after the expense was deleted', () => {
  const fields = { confirmation: 'K7Q2PD', expenseId: buildExpense().id };

  expect(findExpense(fields, fields)).toBeUndefined();
});
