import { beforeEach, expect, it } from 'vitest';
import { buildMatch, buildPlayer, buildTournament } from '../../../test/builders.js';
import { copyRecord } from '../../../test/copyRecord.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
const WON_SET = { playerScore: 6, opponentScore: 3, isMatchTiebreak: false };
const LOST_SET = { playerScore: 4, opponentScore: 6, isMatchTiebreak: false };
const WIN = { isWin: true, ending: 'played_out', sets: [WON_SET, WON_SET] };
let owner;
let tournamentId;

beforeEach(async () => {
  owner = await server.signIn();
  const { id: playerId } = await owner.create('/v1/players', buildPlayer());
  ({ id: tournamentId } = await owner.create('/v1/tournaments', buildTournament({ playerId })));
});

const postMatch = (fields) => owner.post('/v1/matches', buildMatch({ tournamentId, ...fields }));

it.each([
  ['a date far before the tournament', { date: '2027-01-15' }, 'date', 'outside_tournament'],
  ['a date far after the tournament', { date: '2027-02-02' }, 'date', 'outside_tournament'],
  ['a time of 25:00', { time: '25:00' }, 'time', 'invalid'],
  ['a fourth set', { result: { ...WIN, sets: Array(4).fill(WON_SET) } }, 'result.sets', 'too_long'],
  ['a loss with two won sets', { result: { ...WIN, isWin: false } }, 'result', 'contradicts_sets'],
  [
    'a walkover with sets',
    { result: { ...WIN, ending: 'walkover' } },
    'result',
    'walkover_with_sets',
  ],
])('rejects %s on its field', async (_title, fields, field, code) => {
  const { body } = await postMatch(fields);

  expect(body.errors).toMatchObject([{ field, code }]);
});

it.each([
  ['a pro set', { ...WIN, sets: [{ ...WON_SET, playerScore: 8 }] }],
  ['level sets with a stated winner', { ...WIN, sets: [WON_SET, LOST_SET] }],
  ['a win by retirement from behind', { ...WIN, ending: 'retired', sets: [LOST_SET] }],
])('stores %s', async (_title, result) => {
  expect((await postMatch({ result })).body.result).toEqual(result);
});

it('takes a score after its tournament has moved to other dates', async () => {
  const { body: match } = await postMatch();
  await owner
    .patch(`/v1/tournaments/${tournamentId}`, { startDate: '2027-06-01', endDate: '2027-06-03' })
    .expect(200);

  const { body } = await owner.patch(`/v1/matches/${match.id}`, { result: WIN });

  expect(body.result).toEqual(WIN);
});

it('keeps the score when a later write sets the court', async () => {
  const { body: match } = await postMatch();
  await owner.patch(`/v1/matches/${match.id}`, { result: WIN }).expect(200);

  const { body } = await owner.patch(`/v1/matches/${match.id}`, { court: '7' });

  expect(body).toMatchObject({ court: '7', result: WIN });
});

it('clears a result', async () => {
  const { body: match } = await postMatch({ result: WIN });

  const { body } = await owner.patch(`/v1/matches/${match.id}`, { result: null });

  expect(body.result).toBeNull();
});

it("rejects a tournament's 41st match and names the limit", async () => {
  await postMatch().expect(201);
  await copyRecord(server, owner.familyId, 'matches', 38);
  await postMatch().expect(201);

  const { body } = await postMatch();

  expect(body).toMatchObject({ status: 422, code: 'limit_exceeded', limit: 40 });
});

it('reaches a view-only member without its notes', async () => {
  const member = await server.addMember(owner);
  const { body: match } = await postMatch({ notes: 'Nervous on serve', result: WIN });

  const { changes } = await member.pull();

  expect(changes.matches).toEqual([{ ...match, notes: undefined }]);
});

it('is deleted with its tournament', async () => {
  const { body: match } = await postMatch();
  const { cursor } = await owner.pull();

  await owner.delete(`/v1/tournaments/${tournamentId}`).expect(204);

  expect((await owner.pull(cursor)).deletions.matches).toEqual([match.id]);
});
