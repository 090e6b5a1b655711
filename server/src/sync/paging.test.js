import { beforeEach, describe, expect, it } from 'vitest';
import { buildExpense, buildPlayer } from '../../test/builders.js';
import { copyRecord } from '../../test/copyRecord.js';
import { useTestServer } from '../../test/useTestServer.js';

// With the longest note, these fill more than one page.
const EXPENSE_COUNT = 520;

const server = useTestServer();
let owner;
let playerId;
let cursorBeforeExpenses;

beforeEach(async () => {
  owner = await server.signIn();
  ({ id: playerId } = await owner.create('/v1/players', buildPlayer()));
  ({ cursor: cursorBeforeExpenses } = await owner.pull());
  await owner.create('/v1/expenses', buildExpense({ playerId, note: 'x'.repeat(5000) }));
  await copyRecord(server, owner.familyId, 'expenses', EXPENSE_COUNT - 1);
});

const listExpenseIds = (pages) =>
  pages.flatMap(({ changes }) => changes.expenses ?? []).map(({ id }) => id);

const listStoredIds = () => server.db('expenses').where({ playerId }).orderBy('id').pluck('id');

it.each([
  ['a first pull', () => undefined],
  ['a pull of changes', () => cursorBeforeExpenses],
])('returns each record once across the pages of %s', async (_description, getCursor) => {
  const pages = await owner.pullPages(getCursor());

  expect(pages).toHaveLength(2);
  expect(listExpenseIds(pages).sort()).toEqual(await listStoredIds());
});

it('marks only the first page as a reset', async () => {
  expect((await owner.pullPages()).map(({ isReset }) => isReset)).toEqual([true, false]);
});

it('returns a current cursor with the last page', async () => {
  const { cursor } = (await owner.pullPages()).at(-1);

  expect(await owner.pull(cursor)).toEqual({ cursor, isReset: false, changes: {}, deletions: {} });
});

it('lists each record once when the list exceeds one page', async () => {
  const { body } = await owner.get('/v1/expenses');

  expect(body.map(({ id }) => id).sort()).toEqual(await listStoredIds());
});

describe('after the first page', () => {
  let firstPage;

  beforeEach(async () => {
    firstPage = await owner.pull();
  });

  const pullLastPage = async () => (await owner.pullPages(firstPage.cursor)).at(-1);

  it('returns a new record of a collection that was already read', async () => {
    const sibling = await owner.create('/v1/players', buildPlayer({ name: 'Leo' }));

    expect((await pullLastPage()).changes.players).toEqual([sibling]);
  });

  it('returns the deletion of a record that was already read', async () => {
    const [id] = listExpenseIds([firstPage]);

    await owner.delete(`/v1/expenses/${id}`).expect(204);

    expect((await pullLastPage()).deletions).toEqual({ expenses: [id] });
  });

  it('returns a change of the account', async () => {
    await owner.patch('/v1/family', { currency: 'EUR' }).expect(200);

    expect((await pullLastPage()).account.family.currency).toBe('EUR');
  });

  it('resets a member who continues with a cursor of full access', async () => {
    const member = await server.addMember(owner);

    const { isReset, changes } = await member.pull(firstPage.cursor);

    expect([isReset, Object.keys(changes)]).toEqual([true, ['players']]);
  });

  it('resets a cursor with a malformed position', async () => {
    const text = `${Buffer.from(firstPage.cursor, 'base64url')}x`;

    expect((await owner.pull(Buffer.from(text).toString('base64url'))).isReset).toBe(true);
  });
});
