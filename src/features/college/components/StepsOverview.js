import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup, Section } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { selectDoneStepKeys } from '../selectors';
import { STEPS } from '../stepCatalog';
import { formatStepProgress, formatStepTiming, listNextSteps } from '../stepRules';
import { StepRow } from './StepRow';

export function StepsOverview({ player }) {
  const navigation = useNavigation();
  const doneKeys = useSelector(selectDoneStepKeys);
  const today = useFamilyToday();
  const isFocused = useIsFocused();
  // The rows are recomputed only while the screen is unfocused, so that a press reorders none.
  const [previewKeys, setPreviewKeys] = useState(doneKeys);
  if (!isFocused && previewKeys !== doneKeys) {
    setPreviewKeys(doneKeys);
  }

  return (
    <Section title="Steps" detail={formatStepProgress(doneKeys)}>
      <RowGroup>
        {listNextSteps(previewKeys, { graduationYear: player.graduationYear, today }).map(
          (step) => (
            <StepRow
              key={step.key}
              step={step}
              player={player}
              doneKeys={doneKeys}
              timing={formatStepTiming(step, player.graduationYear)}
            />
          ),
        )}
        <ListRow
          title={`See all ${STEPS.length} steps`}
          titleColor="accentText"
          subtitle={
            player.graduationYear ? null : 'Add a graduation year to start at the right grade'
          }
          onPress={() => navigation.navigate('CollegeSteps')}
        />
      </RowGroup>
    </Section>
  );
}
