import {
  getOtherPayer,
  getPayerName,
  getPayerPercent,
} from '../../../server/src/domain/sharedCosts.js';
import { formatExactMoney, formatMoney } from '../../utils/money';
import { CATEGORY_LABELS, summarizeNote } from '../expenses/expenseLabels';

/** @import { CostAgreement, Payer } from '../../api/types' */

/**
 * The reader of a text.
 *
 * @typedef {object} Viewpoint
 * @property {CostAgreement} agreement
 * @property {Payer} payer Whose balance is shown.
 * @property {boolean} isUser Whether that payer is the reader, who is then called "you".
 */

const isReader = (viewpoint, payer) => viewpoint.isUser && viewpoint.payer === payer;

/** `You` or `Sam`, to start a sentence. */
const formatSubject = (viewpoint, payer) =>
  isReader(viewpoint, payer) ? 'You' : getPayerName(viewpoint.agreement, payer);

const formatObject = (viewpoint, payer) =>
  isReader(viewpoint, payer) ? 'you' : getPayerName(viewpoint.agreement, payer);

/** @type {(viewpoint: Viewpoint, balance: import('./ledger').Balance) => Payer} */
export const getDebtor = ({ payer }, { cents }) => (cents > 0 ? getOtherPayer(payer) : payer);

/** `Sam owes you` or `You owe Sam`. */
export function describeDebt(viewpoint, balance) {
  const debtor = getDebtor(viewpoint, balance);
  const verb = isReader(viewpoint, debtor) ? 'owe' : 'owes';
  return `${formatSubject(viewpoint, debtor)} ${verb} ${formatObject(viewpoint, getOtherPayer(debtor))}`;
}

export const formatDebt = ({ cents, currency }) => formatMoney(Math.abs(cents), currency);

/** `Sam owes you $412.20 · You owe Sam €15`, or `Settled up`. */
export function describeBalances(viewpoint, balances) {
  const debts = balances.map(
    (balance) => `${describeDebt(viewpoint, balance)} ${formatDebt(balance)}`,
  );
  return debts.join(' · ') || 'Settled up';
}

/** `You pay 60% and Sam 40%`. */
export function describePercentages(viewpoint) {
  const { agreement, payer, isUser } = viewpoint;
  const percent = getPayerPercent(agreement, payer);
  const otherName = getPayerName(agreement, getOtherPayer(payer));
  return `${formatSubject(viewpoint, payer)} ${isUser ? 'pay' : 'pays'} ${percent}% and ${otherName} ${100 - percent}%`;
}

/** `Sam repaid you`. */
export const describeRepayment = (viewpoint, fromPayer) =>
  `${formatSubject(viewpoint, fromPayer)} repaid ${formatObject(viewpoint, getOtherPayer(fromPayer))}`;

/** The note, or else `Food, Mesa Open`. */
export const getPurchaseTitle = ({ note, category, tournamentId }, tournaments) =>
  summarizeNote(note) ||
  [CATEGORY_LABELS[category], tournaments[tournamentId]?.name].filter(Boolean).join(', ');

/** `You paid $468`, or `You paid $468, $100 refunded`. */
export function describePayment(viewpoint, { payer, amountCents, refundCents, currency }) {
  const payment = `${formatSubject(viewpoint, payer)} paid ${formatMoney(amountCents, currency)}`;
  return refundCents > 0 ? `${payment}, ${formatMoney(refundCents, currency)} refunded` : payment;
}

export const formatPlayerNames = (players, shares) =>
  shares
    .map(({ playerId }) => players[playerId].name)
    .sort()
    .join(' and ');

/** `+$187.20` or `−$54.00`. */
export function formatBalanceChange(cents, currency) {
  const sign = { 1: '+', 0: '', '-1': '−' }[Math.sign(cents)];
  return `${sign}${formatExactMoney(Math.abs(cents), currency)}`;
}
