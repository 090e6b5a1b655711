import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Banner, Button, Sheet } from '../../../components';
import { SAVE_FAILURE_MESSAGE, useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate, selectCollection } from '../../../store';
import { ChaperoneField } from './ChaperoneField';

/**
 * Asks who goes to each of `tournaments`. Mount it only while it is open. With one tournament, a
 * tap on an offered name saves at once.
 *
 * @param {{tournaments: import('../../../api/types').Tournament[], onClose: () => void}} props
 */
export function ChaperoneSheet({ tournaments, onClose }) {
  const players = useSelector((state) => selectCollection(state, 'players'));
  const saveWrites = useSaveWrites();
  const [hasFailed, setHasFailed] = useState(false);
  const form = useForm({
    defaultValues: Object.fromEntries(
      tournaments.map(({ id, chaperoneName }) => [id, chaperoneName]),
    ),
  });

  const saveNames = form.handleSubmit(async (nameById) => {
    const writes = Object.entries(nameById)
      .filter(([id, name]) => name.trim() !== form.formState.defaultValues[id])
      .map(([id, name]) => buildUpdate('tournaments', id, { chaperoneName: name.trim() }));
    if (writes.length === 0 || (await saveWrites(writes))) {
      onClose();
    } else {
      setHasFailed(true);
    }
  });

  return (
    <Sheet
      isOpen
      title="Who’s going?"
      onClose={onClose}
      footer={<Button label="Save" onPress={() => saveNames()} />}
    >
      {hasFailed ? <Banner tone="danger" message={SAVE_FAILURE_MESSAGE} /> : null}
      <FormProvider {...form}>
        {tournaments.map(({ id, name, playerId }) => (
          <ChaperoneField
            key={id}
            name={id}
            label={`With ${players[playerId].name} at ${name}`}
            onPick={tournaments.length === 1 ? saveNames : undefined}
          />
        ))}
      </FormProvider>
    </Sheet>
  );
}
