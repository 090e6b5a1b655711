import { useSelector } from 'react-redux';
import { Avatar, RowGroup, SwitchRow } from '../../../components';
import { selectCollection } from '../../../store';
import { selectTournaments } from '../../tournaments/selectors';
import { findSiblingTournaments } from '../withdrawalRules';

/** One switch for each sibling's tournament that could take the bookings; at most one is on. */
export function MoveBookingsOffer({ tournament, targetTournamentId, onChange }) {
  const players = useSelector((state) => selectCollection(state, 'players'));
  const siblingTournaments = findSiblingTournaments(useSelector(selectTournaments), tournament);
  if (siblingTournaments.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {siblingTournaments.map(({ id, name, playerId }) => {
        const sibling = players[playerId];
        return (
          <SwitchRow
            key={id}
            leading={<Avatar name={sibling.name} colorIndex={sibling.colorIndex} />}
            title={`Move to ${sibling.name}’s trip instead`}
            subtitle={`${name} is there too. Bookings that aren’t cancelled will move.`}
            isOn={id === targetTournamentId}
            onChange={(isOn) => onChange(isOn ? id : null)}
          />
        );
      })}
    </RowGroup>
  );
}
