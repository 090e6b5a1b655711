const { Client } = require('pg');

const USER_ID = '(SELECT id FROM users WHERE email = $1)';

/** Changes access directly in the database, and reads the order in which writes were applied. */
async function connectDatabase(databaseUrl) {
  const client = new Client(databaseUrl);
  await client.connect();
  // A key is inserted under the family's lock, so this sequence is the family's commit order.
  await client.query('ALTER TABLE idempotency_keys ADD COLUMN position bigserial');

  const markAccountChanged = (familyId) =>
    client.query(
      'UPDATE families SET revision = revision + 1, account_revision = revision + 1 WHERE id = $1',
      [familyId],
    );

  async function moveMember(email, familyId, role) {
    await client.query(
      `UPDATE memberships SET family_id = $2, role = $3, is_schedule_only = false
       WHERE user_id = ${USER_ID}`,
      [email, familyId, role],
    );
    await markAccountChanged(familyId);
  }

  async function getOwnFamilyId(email) {
    const sql = `SELECT id FROM families WHERE owner_user_id = ${USER_ID}`;
    return (await client.query(sql, [email])).rows[0].id;
  }

  return {
    getOwnFamilyId,
    getUserId: async (email) => (await client.query(`SELECT ${USER_ID} AS id`, [email])).rows[0].id,
    addMember: (email, familyId) => moveMember(email, familyId, 'member'),
    removeMember: async (email) => moveMember(email, await getOwnFamilyId(email), 'owner'),
    revokeSessions: (email) =>
      client.query(`DELETE FROM sessions WHERE user_id = ${USER_ID}`, [email]),

    async setSubscription(familyId, isActive) {
      await client.query(
        'UPDATE families SET subscription_expires_at = now() + $2::interval WHERE id = $1',
        [familyId, isActive ? '1 year' : '-1 day'],
      );
      await markAccountChanged(familyId);
    },

    async listAppliedKeys() {
      const { rows } = await client.query('SELECT key FROM idempotency_keys ORDER BY position');
      return rows.map(({ key }) => key);
    },

    close: () => client.end(),
  };
}

module.exports = { connectDatabase };
