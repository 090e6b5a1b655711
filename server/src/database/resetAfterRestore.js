/**
 * A restore rewinds revisions and reactivates revoked sessions and calendar feeds. A new epoch
 * makes every phone download its data again, and every user has to sign in again.
 */
export function resetAfterRestore(db) {
  return db.transaction(async (trx) => {
    await trx('databaseEpoch').update({ epoch: trx.fn.uuid() });
    await trx('sessions').delete();
    await trx('signInCodes').delete();
    await trx('calendarFeeds').delete();
  });
}
