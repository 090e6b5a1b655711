import { useSelector } from 'react-redux';
import { PillField } from '../../../components';
import { selectPlayers } from '../../../store';

/** Chooses the player of a new tournament, in a family that has more than one. */
export function PlayerField({ playerId, onChange }) {
  const players = useSelector(selectPlayers);
  if (players.length === 1) {
    return null;
  }
  return (
    <PillField
      label="Player"
      options={players.map(({ id, name }) => ({ value: id, label: name }))}
      value={playerId}
      onChange={onChange}
    />
  );
}
