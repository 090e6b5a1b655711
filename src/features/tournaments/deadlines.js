const INACTIVE_STATUSES = ['withdrawn', 'completed'];

/**
 * The deadline that a tournament counts down to: the earliest open one, except that the withdrawal
 * deadline comes first once the player is entered. Null when none is open.
 *
 * @param {number} now Epoch milliseconds.
 * @returns {{kind: 'entry' | 'withdrawal', at: string} | null}
 */
export function getNextDeadline({ status, entryDeadline, withdrawalDeadline }, now) {
  if (INACTIVE_STATUSES.includes(status)) {
    return null;
  }
  const [entry, withdrawal] = [
    { kind: 'entry', at: entryDeadline },
    { kind: 'withdrawal', at: withdrawalDeadline },
  ].map((deadline) => (deadline.at && Date.parse(deadline.at) > now ? deadline : null));
  if (!entry || !withdrawal) {
    return entry ?? withdrawal;
  }
  const isWithdrawalFirst =
    status === 'entered' || Date.parse(withdrawal.at) < Date.parse(entry.at);
  return isWithdrawalFirst ? withdrawal : entry;
}

/** @returns {{kind: string, at: string, tournament: object} | null} */
export function findEarliestDeadline(tournaments, now) {
  let earliest = null;
  for (const tournament of tournaments) {
    const deadline = getNextDeadline(tournament, now);
    if (deadline && (!earliest || Date.parse(deadline.at) < Date.parse(earliest.at))) {
      earliest = { ...deadline, tournament };
    }
  }
  return earliest;
}

/** `Entry closes` or `Withdrawal closes`. */
export function getDeadlineLabel(kind) {
  return kind === 'entry' ? 'Entry closes' : 'Withdrawal closes';
}
