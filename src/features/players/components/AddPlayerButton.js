import { useSelector } from 'react-redux';
import { MAX_PLAYER_COUNT } from '../../../../server/src/domain/player.js';
import { Banner, Button } from '../../../components';
import { selectPlayers } from '../../../store';

export function AddPlayerButton(buttonProps) {
  const isAtLimit = useSelector((state) => selectPlayers(state).length >= MAX_PLAYER_COUNT);
  return isAtLimit ? (
    <Banner message={`A family can have up to ${MAX_PLAYER_COUNT} players.`} />
  ) : (
    <Button label="Add player" icon="plus" {...buttonProps} />
  );
}
