import { useState } from 'react';
import { ListRow, OptionSheet } from '../../../components';
import { buildUpdate } from '../../../store';
import { useFamilyToday } from '../../players/hooks/useFamilyToday';
import { WaitingToSync } from '../../sync/components/WaitingToSync';
import { useSaveWrites } from '../../sync/hooks/useSaveWrites';
import { listGraduationYearOptions } from '../stepRules';

const UNSET_OPTION = { value: null, label: 'Not sure yet' };

export function GraduationYearRow({ player }) {
  const saveWrites = useSaveWrites();
  const today = useFamilyToday();
  const [isOpen, setIsOpen] = useState(false);
  const { id, graduationYear } = player;
  return (
    <>
      <ListRow
        icon="school-outline"
        title="Graduation year"
        subtitle={graduationYear ? `Class of ${graduationYear}` : 'Add it to see real dates'}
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
