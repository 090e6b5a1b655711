import { vi } from 'vitest';

function findBlockedQuery(db) {
  return db('pgStatActivity')
    .where({ datname: db.raw('current_database()'), waitEventType: 'Lock' })
    .first('pid');
}

/** Runs `action` while the write that `send` starts waits in its transaction. Returns the response. */
export async function interruptWrite(db, send, action) {
  let request;
  await db.transaction(async (trx) => {
    await trx('families').forUpdate();
    request = Promise.resolve(send());
    await vi.waitUntil(() => findBlockedQuery(db), { timeout: 15_000 });
    await action();
  });
  return request;
}
