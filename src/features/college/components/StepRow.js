import { useState } from 'react';
import { CheckRow, IconButton, WaitingToSync } from '../../../components';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildCreate } from '../../../store';
import { joinDetails } from '../../../utils/joinDetails';
import { getStepId, listNextSteps } from '../stepRules';
import { StepSheet } from './StepSheet';

export function StepRow({ step, player, doneKeys, timing }) {
  const saveWrites = useSaveWrites();
  const today = useFamilyToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const id = getStepId(player.id, step.key);
  const isDone = doneKeys.includes(step.key);
  const [nextStep] = listNextSteps(doneKeys, { graduationYear: player.graduationYear, today });

  // The server treats the create of an existing step as an update.
  const saveDone = (done) =>
    saveWrites([buildCreate('collegeSteps', { id, playerId: player.id, stepKey: step.key, done })]);
  const toggleDone = useDoubleTapGuard(saveDone);

  return (
    <>
      <CheckRow
        title={step.title}
        subtitle={joinDetails([timing, step === nextStep && 'Up next'])}
        isChecked={isDone}
        onChange={toggleDone}
        action={
          <IconButton
            icon="information-outline"
            label={`About: ${step.title}`}
            variant="plain"
            color="textMuted"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        <WaitingToSync id={id} />
      </CheckRow>
      {isSheetOpen ? (
        <StepSheet
          step={step}
          graduationYear={player.graduationYear}
          isDone={isDone}
          onChange={saveDone}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
