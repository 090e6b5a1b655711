import { useSelector } from 'react-redux';
import { findAgeProblem } from '../../../../server/src/domain/ageDivision.js';
import { Banner } from '../../../components';
import { selectRecord } from '../../../store';
import { formatDate } from '../../../utils/dates';

function describeProblem({ code, ageGroup, lastDate }, name) {
  switch (code) {
    case 'usta_too_old':
      return `${name}’s last day in the ${ageGroup}s is ${formatDate(lastDate)}, before this starts. USTA players move up on the first day of their birthday month.`;
    case 'itf_too_young':
      return `${name} is under 13 when this starts. ITF junior events are open from the 13th birthday.`;
    default:
      return `${name} can play ITF junior events through ${formatDate(lastDate)}, the year of turning 18.`;
  }
}

/**
 * Renders nothing while the player's age fits, or for a view-only member, who has no birth date.
 *
 * @param {{tournament: Pick<import('../../../api/types').Tournament, 'playerId' | 'circuit' |
 *   'division' | 'startDate'>}} props
 */
export function AgeWarning({ tournament }) {
  const player = useSelector((state) => selectRecord(state, 'players', tournament.playerId));
  const problem =
    player?.birthDate && tournament.startDate && findAgeProblem(tournament, player.birthDate);
  return problem ? (
    <Banner tone="warning" title="Check the age" message={describeProblem(problem, player.name)} />
  ) : null;
}
