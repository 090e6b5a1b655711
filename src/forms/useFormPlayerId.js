import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectActivePlayerId, selectRejectedRecord } from '../store';

/** The player of a form's record. A rejected write may belong to one who is not active. */
export function useFormPlayerId(rejectedWriteKey) {
  const currentPlayerId = useSelector(
    (state) =>
      selectRejectedRecord(state, rejectedWriteKey)?.playerId ?? selectActivePlayerId(state),
  );
  // Read once: if the player is deleted meanwhile, the record must not be saved for a sibling.
  const [playerId] = useState(currentPlayerId);
  return playerId;
}
