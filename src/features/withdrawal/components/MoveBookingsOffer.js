import { useSelector } from 'react-redux';
import { Avatar, RowGroup, SwitchRow } from '../../../components';
import { selectCollection } from '../../../store';

/** One switch for each sibling's tournament that could take the bookings; at most one is on. */
export function MoveBookingsOffer({ siblingTournaments, targetTournamentId, onChange }) {
  const players = useSelector((state) => selectCollection(state, 'players'));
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
            subtitle={`${sibling.name} plays ${name} there. Cancelled bookings stay behind.`}
            isOn={id === targetTournamentId}
            onChange={(isOn) => onChange(isOn ? id : null)}
          />
        );
      })}
    </RowGroup>
  );
}
