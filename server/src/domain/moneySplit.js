// The ISO 4217 currencies that have no minor unit.
const WHOLE_UNIT_CODES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XDR XOF XPF XSU XUA'.split(' '),
);

/** The smallest amount of `currency`, in hundredths: 1 for the dollar, 100 for the yen. */
export function getSmallestUnitCents(currency) {
  return WHOLE_UNIT_CODES.has(currency) ? 100 : 1;
}

/** The currency's smallest unit, or one hundredth when an amount is not a whole number of them. */
export function getUnitCents(amounts, currency) {
  const smallestUnitCents = getSmallestUnitCents(currency);
  return amounts.every((cents) => cents % smallestUnitCents === 0) ? smallestUnitCents : 1;
}

/**
 * Returns `shareCount` amounts that add up to `cents`, in whole cents or yen. The remainder goes to
 * the first shares.
 */
export function splitCents(cents, shareCount, currency) {
  const unitCents = getUnitCents([cents], currency);
  const unitCount = cents / unitCents;
  const baseUnitCount = Math.floor(unitCount / shareCount);
  const remainder = unitCount % shareCount;
  return Array.from(
    { length: shareCount },
    (_, index) => (baseUnitCount + (index < remainder ? 1 : 0)) * unitCents,
  );
}

/** Divides `refundCents` in proportion to `amounts`, so that no part exceeds its amount. */
export function splitRefund(refundCents, amounts, currency) {
  const unitCents = getUnitCents([refundCents, ...amounts], currency);
  let remainingRefund = refundCents;
  let remainingAmount = amounts.reduce((sum, cents) => sum + cents, 0);
  return amounts.map((cents) => {
    const fraction = cents === 0 ? 0 : cents / remainingAmount;
    const part = Math.round((remainingRefund / unitCents) * fraction) * unitCents;
    remainingRefund -= part;
    remainingAmount -= cents;
    return part;
  });
}
