import { expect, it } from 'vitest';
import { useTestServer } from '../../test/useTestServer.js';
import { isDatabaseUnavailable } from './errors.js';
import { runStatement } from './preparedStatement.js';

const server = useTestServer();
const SELECT_AMOUNT = { name: 'select_amount', sql: 'SELECT amount FROM samples' };

it('fails as unavailable after a migration has changed the type of a result column', async () => {
  const error = await server.db
    .transaction(async (trx) => {
      await trx.raw('CREATE TABLE samples (amount integer)');
      await runStatement(trx, SELECT_AMOUNT, {});
      await trx.raw('ALTER TABLE samples ALTER amount TYPE bigint');
      await runStatement(trx, SELECT_AMOUNT, {});
    })
    .catch((failure) => failure);

  expect(isDatabaseUnavailable(error)).toBe(true);
});
