import { v5 as deriveId } from 'uuid';
import { parseAmount } from '../../../server/src/domain/money.js';
import { getPurchaseId } from '../../../server/src/domain/purchase.js';
import { buildCreate, listRecords } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { mergeShares } from '../expenses/purchase';
import { toTravelFields } from './travelForm';

/** @import { Expense, Tournament, TravelItem } from '../../api/types' */
/** @import { TravelValues } from './travelForm' */

const PLACEHOLDERS = ['TBD', 'TBA', 'TBC', 'NA', 'NONE', 'PENDING', 'UNKNOWN'];

/** @type {(text: string) => string} Empty for a placeholder, which identifies no booking. */
export function normalizeConfirmation(text) {
  const number = text.replace(/[\s#/?.-]/g, '').toUpperCase();
  return PLACEHOLDERS.includes(number) ? '' : number;
}

/**
 * The ID of the expense that a booking's price creates. It derives from the confirmation number, or
 * else from the booking's ID, so that two offline phones create one expense.
 *
 * @param {Pick<TravelItem, 'id' | 'type' | 'confirmation'>} booking
 */
export function deriveExpenseId({ id, type, confirmation }, familyId) {
  return deriveId(`${type} ${normalizeConfirmation(confirmation) || id}`, familyId);
}

/**
 * The expense that already holds a booking's price: its own, or that of any booking of the family
 * with the same type and confirmation number, even a deleted one. A split has the total of its shares.
 *
 * @param {Pick<TravelItem, 'type' | 'confirmation' | 'expenseId'>} booking
 * @param {{travelItems: Record<string, TravelItem>, expenses: Record<string, Expense>,
 *   familyId: string}} records
 * @returns {Expense | undefined}
 */
export function findBookingExpense(booking, { travelItems, expenses, familyId }) {
  const { type, confirmation, expenseId } = booking;
  const number = normalizeConfirmation(confirmation);
  const isSameConfirmation = (item) =>
    item.type === type && normalizeConfirmation(item.confirmation) === number;
  const purchaseIds = [expenseId];
  if (number !== '') {
    const bookings = listRecords(travelItems).filter(isSameConfirmation);
    purchaseIds.push(...bookings.map((item) => item.expenseId), deriveExpenseId(booking, familyId));
  }
  const shares = purchaseIds
    .filter(Boolean)
    .map((id) => listRecords(expenses).filter((expense) => getPurchaseId(expense) === id))
    .find(({ length }) => length > 0);
  return shares && mergeShares(shares);
}

/**
 * Points `values` at the booking's existing `expense`, which a price never adds to, or at the
 * expense that its price creates.
 *
 * @param {TravelValues} values
 * @param {{expense?: Expense, newExpenseId: string}} options
 */
export function linkExpense(values, { expense, newExpenseId }) {
  if (expense) {
    return { ...values, price: '', expenseId: getPurchaseId(expense) };
  }
  return values.price.trim() ? { ...values, expenseId: newExpenseId } : values;
}

/**
 * @param {TravelValues} values The result of `linkExpense`.
 * @param {{tournament: Tournament, today: string, sharing: Pick<Expense, 'payer' | 'firstPayerPercent'>}} options
 */
export function buildExpenseWrites(values, { tournament, today, sharing }) {
  if (!values.price.trim()) {
    return [];
  }
  const { carrier, name, company, confirmation } = toTravelFields(values);
  return [
    buildCreate('purchases', {
      id: values.expenseId,
      shares: [
        { id: values.expenseId, playerId: tournament.playerId, tournamentId: tournament.id },
      ],
      amountCents: parseAmount(values.price).cents,
      refundCents: 0,
      currency: values.currency,
      category: 'travel',
      date: today,
      note: joinDetails([carrier, name, company, confirmation]),
      ...sharing,
    }),
  ];
}
