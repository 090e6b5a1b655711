import fc from 'fast-check';
import { buildExpense, buildPlayer, buildRepayment } from '../../../dev/jest/builders';
import { startTestStore } from '../../../dev/jest/startTestStore';
import { getOtherPayer, PAYERS } from '../../../server/src/domain/sharedCosts.js';
import { buildCreate, saveWrites, selectRecord } from '../../store';
import { selectExpenseRecords } from '../expenses/selectors';
import { summarizeSeason } from './seasonSummary';

const SEASONS = [2026, 2027];
const player = buildPlayer();

const payment = fc.record({
  payer: fc.constantFrom(...PAYERS),
  amountCents: fc.integer({ min: 1, max: 1_000_000 }),
  currency: fc.constantFrom('USD', 'EUR'),
  date: fc.constantFrom(...SEASONS).map((season) => `${season}-06-01`),
});

const listSeasonTotals = (state) =>
  SEASONS.map((season) => summarizeSeason(selectExpenseRecords(state), { season }, 'USD').totals);

it('changes no season total when a repayment is saved', () =>
  fc.assert(
    fc.asyncProperty(fc.array(payment), payment, async (payments, { payer, ...fields }) => {
      const expenses = payments.map((values) =>
        buildExpense({ ...values, playerId: player.id, firstPayerPercent: 60 }),
      );
      const { store } = await startTestStore({ records: { players: [player], expenses } });
      const expectedTotals = listSeasonTotals(store.getState());
      const repayment = buildRepayment({
        ...fields,
        fromPayer: payer,
        toPayer: getOtherPayer(payer),
      });

      await store.dispatch(saveWrites([buildCreate('repayments', repayment)]));

      expect(selectRecord(store.getState(), 'repayments', repayment.id)).toEqual(repayment);
      expect(listSeasonTotals(store.getState())).toEqual(expectedTotals);
    }),
    { seed: 20270110, numRuns: 30 },
  ));
