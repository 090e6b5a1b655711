import { formatMoney } from '../../utils/money';
import { listShares, mergeShares } from '../expenses/purchase';

/** @import { Expense, Player, Tournament } from '../../api/types' */

/**
 * @typedef {object} RefundableFee
 * @property {Expense[]} shares Those that the refund applies to, the withdrawn player's first.
 * @property {boolean} [isWholePurchase] No share is left out.
 * @property {string} [note] For a split fee, the user's words for whose shares they are.
 */

/**
 * A split fee is refunded as one purchase, except for the shares that already have a refund and
 * those of siblings who have not withdrawn from their own tournament.
 *
 * @param {Expense} fee The withdrawn player's share.
 * @param {{expenses: Record<string, Expense>, tournaments: Record<string, Tournament>,
 *   players: Record<string, Player>}} records
 * @returns {RefundableFee}
 */
export function getRefundableFee(fee, { expenses, tournaments, players }) {
  const allShares = listShares(expenses, fee);
  if (allShares.length === 1) {
    return { shares: allShares, isWholePurchase: true };
  }
  const isPlaying = ({ id, tournamentId }) =>
    id !== fee.id && Boolean(tournamentId) && tournaments[tournamentId].status !== 'withdrawn';
  const joinNames = (shares) => shares.map(({ playerId }) => players[playerId].name).join(' and ');

  const shares = allShares.filter((share) => share.refundCents === 0 && !isPlaying(share));
  if (shares.length === allShares.length) {
    const note = `${joinNames(shares)} split this fee, so they split its refund.`;
    return { shares, isWholePurchase: true, note };
  }
  const total = formatMoney(mergeShares(allShares).amountCents, fee.currency);
  const playingShares = allShares.filter(isPlaying);
  const playingNote =
    playingShares.length > 0
      ? ` ${joinNames(playingShares)} didn’t withdraw, so the rest stays as it is.`
      : '';
  return { shares, note: `This is ${joinNames(shares)}’s share of ${total}.${playingNote}` };
}
