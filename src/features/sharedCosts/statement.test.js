import { buildCostAgreement, buildExpense, buildRepayment } from '../../../dev/jest/builders';
import { listLedgerEntries } from './ledger';
import { buildStatement } from './statement';

const buildShared = (fields) =>
  buildExpense({ playerId: 'maya', payer: 'first', firstPayerPercent: 60, ...fields });

it("leads from the earlier balance through the month's entries to the closing balance", () => {
  const entries = listLedgerEntries(
    {
      fee: buildShared({ date: '2027-05-20', amountCents: 11_500 }),
      hotel: buildShared({
        date: '2027-06-12',
        amountCents: 56_800,
        refundCents: 10_000,
        note: 'Foothills Inn',
      }),
      lesson: buildShared({
        date: '2027-06-09',
        amountCents: 9000,
        payer: 'second',
        category: 'coaching',
      }),
      later: buildShared({ date: '2027-07-01' }),
    },
    { repayment: buildRepayment({ date: '2027-06-01', amountCents: 4600, note: 'Cash' }) },
  );

  const { message } = buildStatement(entries, {
    month: '2027-06',
    agreement: buildCostAgreement(),
    players: { maya: { name: 'Maya' } },
    familyCurrency: 'USD',
  });

  expect(message.split('\n\n')).toEqual([
    'Shared tennis costs, June 2027',
    'Before June: Sam owes Dana $46',
    'Jun 1: Sam repaid Dana $46.00 (Cash)',
    'Jun 9: Coaching (Maya)\nSam paid $90. Dana’s 60% is $54.00.',
    'Jun 12: Foothills Inn (Maya)\nDana paid $568, $100 refunded. Sam’s 40% is $187.20.',
    'Including June: Sam owes Dana $133.20',
    'Shares are rounded down, so an odd cent falls to whoever paid.',
  ]);
});
