import { useState } from 'react';
import { ListRow, OptionSheet, WaitingToSync } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { listGraduationYearOptions } from '../stepRules';

const UNSET_OPTION = { value: null, label: 'Not sure yet' };

/** `hint` says what the year is for, while it is not set. */
export function GraduationYearRow({ player, hint }) {
  const saveWrites = useSaveWrites();
  const today = useFamilyToday();
  const [isOpen, setIsOpen] = useState(false);
  const { id, graduationYear } = player;
  return (
    <>
      <ListRow
        icon="school-outline"
        title="Graduation year"
        subtitle={graduationYear ? `Class of ${graduationYear}` : hint}
        onPress={() => setIsOpen(true)}
      >
        <WaitingToSync id={id} />
      </ListRow>
      <OptionSheet
        isOpen={isOpen}
        title="High school graduation"
        options={[...listGraduationYearOptions(today), UNSET_OPTION]}
        value={graduationYear}
        onSelect={(year) => saveWrites([buildUpdate('players', id, { graduationYear: year })])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
