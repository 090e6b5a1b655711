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
        tournamentId: 'mesa',
      }),
      later: buildShared({ date: '2027-07-01' }),
    },
    { repayment: buildRepayment({ date: '2027-06-01', amountCents: 4600, note: 'Cash' }) },
  );

  const { message } = buildStatement(entries, {
    month: '2027-06',
    agreement: buildCostAgreement(),
    players: { maya: { name: 'Maya' } },
    tournaments: { mesa: { name: 'Mesa Open' } },
    familyCurrency: 'USD',
  });

  expect(message.split('\n\n')).toEqual([
    'Shared tennis costs, June 2027',
    'Before June: Sam owes Dana $46',
    'Jun 1: Sam repaid Dana $46.00 (Cash)\n→ Settled up in USD',
    'Jun 9: Coaching, Mesa Open (Maya)\nSam paid $90. Dana’s 60% is $54.00.\n→ Dana owes Sam $54',
    'Jun 12: Foothills Inn (Maya)\nDana paid $568, $100 refunded. Sam’s 40% of $468 is $187.20.\n→ Sam owes Dana $133.20',
    'Including June: Sam owes Dana $133.20',
    expect.stringContaining('Shares are rounded down'),
  ]);
});

it('keeps a running balance for each currency', () => {
  const entries = listLedgerEntries(
    {
      fee: buildShared({ date: '2027-06-01', amountCents: 10_000 }),
      strings: buildShared({ date: '2027-06-02', amountCents: 5000, currency: 'EUR' }),
      lunch: buildShared({ date: '2027-06-03', amountCents: 2000 }),
    },
    {},
  );

  const { message } = buildStatement(entries, {
    month: '2027-06',
    agreement: buildCostAgreement(),
    players: { maya: { name: 'Maya' } },
    tournaments: {},
    familyCurrency: 'USD',
  });

  expect(message.match(/→ .*/g)).toEqual([
    '→ Sam owes Dana $40',
    '→ Sam owes Dana €20',
    '→ Sam owes Dana $48',
  ]);
});
