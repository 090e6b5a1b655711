import { buildExpense, buildPlayer, buildTournament } from '../../../dev/jest/builders';
import { generateId } from '../../store';
import { getRefundableFee } from './refundableFee';

const indexById = (...records) => Object.fromEntries(records.map((record) => [record.id, record]));

const maya = buildPlayer({ name: 'Maya' });
const leo = buildPlayer({ name: 'Leo' });
const share = { splitId: generateId(), amountCents: 6000, currency: 'USD' };
const mayaShare = buildExpense({ ...share, playerId: maya.id });

function getSplitFee(siblingStatus, siblingFields) {
  const tournament = buildTournament({ playerId: leo.id, status: siblingStatus });
  const leoShare = buildExpense({
    ...share,
    playerId: leo.id,
    tournamentId: tournament.id,
    ...siblingFields,
  });
  return getRefundableFee(mayaShare, {
    expenses: indexById(mayaShare, leoShare),
    tournaments: indexById(tournament),
    players: indexById(maya, leo),
  });
}

it('leaves out the share of a sibling who still plays, and says so', () => {
  expect(getSplitFee('entered')).toEqual({
    shares: [mayaShare],
    note: 'This is Maya’s share of $120. Leo didn’t withdraw, so the rest stays as it is.',
  });
});

it('covers the whole purchase once the sibling has withdrawn too', () => {
  expect(getSplitFee('withdrawn')).toMatchObject({
    shares: [{ playerId: maya.id }, { playerId: leo.id }],
    note: 'Maya and Leo split this fee, so they split its refund.',
  });
});

it('covers a share without a tournament', () => {
  expect(getSplitFee('entered', { tournamentId: null }).shares).toHaveLength(2);
});

it('leaves out a share that already has a refund', () => {
  expect(getSplitFee('withdrawn', { refundCents: 6000 })).toEqual({
    shares: [mayaShare],
    note: 'This is Maya’s share of $120.',
  });
});
