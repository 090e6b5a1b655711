import { addDays } from '../../domain/dates.js';
import { Problem } from '../../problem.js';
import { runReadTransaction } from '../../sync/familyTransactions.js';
import { listRecords } from '../../sync/listRecords.js';
import { matchResource } from '../matches/matchResource.js';
import { playerResource } from '../players/playerResource.js';
import { tournamentResource } from '../tournaments/tournamentResource.js';
import { findFeedBySecret } from './feedQueries.js';

// Calendar apps download the whole document at every refresh, so old seasons are left out.
const HISTORY_DAY_COUNT = 366;

/** `etag` covers all that decides the feed's content: the family's revision and today's date. */
export async function getFeed({ db, clock }, secret) {
  const feed = await findFeedBySecret(db, secret);
  if (!feed) {
    throw new Problem(404, 'not_found', 'No calendar feed has this secret');
  }
  const today = clock.now().toISOString().slice(0, 10);
  return { ...feed, today, etag: `W/"${feed.revision}-${today}"` };
}

/** Reads with a view-only member's field filter, whatever the access of the feed's member. */
export function readFeedContent(db, { familyId, playerId, today }) {
  async function runTransaction(trx) {
    const selectRows = (resource) =>
      listRecords(trx, resource, { familyId, access: 'calendar' }).select('revision', 'updatedAt');
    const players = await selectRows(playerResource);
    if (playerId && !players.some(({ id }) => id === playerId)) {
      throw new Problem(404, 'not_found', "The calendar feed's player has been deleted");
    }
    const tournaments = await selectRows(tournamentResource)
      .where(playerId ? { playerId } : {})
      .where('endDate', '>=', addDays(today, -HISTORY_DAY_COUNT))
      .orderBy(['startDate', 'id']);
    const matches = await selectRows(matchResource)
      .whereRaw('tournament_id = any(?)', [tournaments.map(({ id }) => id)])
      .orderBy(['date', 'id']);
    return { playerId, players, tournaments, matches };
  }

  return runReadTransaction(db, familyId, runTransaction);
}
