import { buildExpense, buildFlight } from '../../../dev/jest/builders';
import { generateId } from '../../store';
import { deriveExpenseId, findBookingExpense, linkExpense } from './bookingExpense';

const familyId = generateId();
const expense = buildExpense();

function findExpense(savedFields, booking) {
  const flight = buildFlight({ expenseId: expense.id, ...savedFields });
  return findBookingExpense(buildFlight(booking), {
    familyId,
    travelItems: { [flight.id]: flight },
    expenses: { [expense.id]: expense },
  });
}

it('finds the expense of another leg of the confirmation', () => {
  expect(findExpense({ confirmation: 'K7Q2PD' }, { confirmation: 'k7q 2pd' })).toEqual(expense);
});

it('keeps a booking’s expense when its confirmation number is edited', () => {
  expect(findExpense({}, { confirmation: 'OTHER', expenseId: expense.id })).toEqual(expense);
});

it.each(['', 'tbd', 'N/A', '?'])('does not join two bookings confirmed as "%s"', (confirmation) => {
  expect(findExpense({ confirmation }, { confirmation })).toBeUndefined();
});

it('finds none after the expense was deleted', () => {
  const fields = { confirmation: 'K7Q2PD', expenseId: buildExpense().id };

  expect(findExpense(fields, fields)).toBeUndefined();
});

it('finds the expense that a deleted booking of the confirmation left', () => {
  const flight = buildFlight({ confirmation: 'K7Q2PD' });
  const price = buildExpense({ id: deriveExpenseId(flight, familyId) });
  const expenses = { [price.id]: price };

  expect(findBookingExpense(flight, { familyId, travelItems: {}, expenses })).toEqual(price);
});

describe('a price that was split', () => {
  const flight = buildFlight({ expenseId: expense.id });
  const shares = [expense.id, generateId()].map((id) =>
    buildExpense({ id, splitId: expense.id, amountCents: 20_000 }),
  );
  const findPrice = (savedShares) =>
    findBookingExpense(flight, {
      familyId,
      travelItems: {},
      expenses: Object.fromEntries(savedShares.map((share) => [share.id, share])),
    });

  it('is the total of its shares', () => {
    expect(findPrice(shares).amountCents).toBe(40_000);
  });

  it('stays linked without the share that has its ID', () => {
    const values = linkExpense({ price: '400' }, { expense: findPrice([shares[1]]) });

    expect(values).toEqual({ price: '', expenseId: expense.id });
  });
});

describe('the ID of a new expense', () => {
  const deriveForNewFlight = (confirmation) =>
    deriveExpenseId(buildFlight({ confirmation }), familyId);

  it('is the same on two phones that each add the confirmation', () => {
    expect(deriveForNewFlight('K7Q2PD')).toBe(deriveForNewFlight('#k7q 2pd'));
  });

  it('differs between two bookings without a confirmation number', () => {
    expect(deriveForNewFlight('')).not.toBe(deriveForNewFlight(''));
  });
});
