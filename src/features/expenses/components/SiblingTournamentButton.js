import { useState } from 'react';
import { IconButton, OptionSheet } from '../../../components';
import { useTournamentOptions } from '../hooks/useTournamentOptions';

/** Points a sibling's share at one of their own tournaments. */
export function SiblingTournamentButton({ player, value, onChange }) {
  const options = useTournamentOptions(player.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="trophy-outline"
        label={`Choose ${player.name}’s tournament`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={`${player.name}’s tournament`}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
