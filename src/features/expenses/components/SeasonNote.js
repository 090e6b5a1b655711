import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { getExpenseSeason } from '../../../../server/src/domain/season.js';
import { Banner } from '../../../components';
import { selectCollection } from '../../../store';
import { listShareTargets } from '../expenseSplit';
import { describeSeasons } from '../seasonNotes';
import { selectTournamentsById } from '../selectors';

/** `shownSeason` is the season of the screen that opened the expense form. */
export function SeasonNote({ shownSeason }) {
  const values = useWatch();
  const tournaments = useSelector(selectTournamentsById);
  const players = useSelector((state) => selectCollection(state, 'players'));
  const shares = listShareTargets(values, tournaments).map(({ playerId, tournamentId }) => ({
    name: players[playerId]?.name,
    season: getExpenseSeason(values, tournaments[tournamentId]),
  }));
  const message = describeSeasons(shares, shownSeason);
  return message ? <Banner icon="calendar-arrow-right" message={message} /> : null;
}
