import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup, Section } from '../../../components';
import { selectDoneStepKeys } from '../selectors';
import { STEPS } from '../stepCatalog';
import { formatStepProgress, formatStepTiming, listPreviewSteps } from '../stepRules';
import { StepRow } from './StepRow';

export function StepsOverview({ player }) {
  const navigation = useNavigation();
  const doneKeys = useSelector(selectDoneStepKeys);
  const isFocused = useIsFocused();
  // The rows are recomputed only while the screen is unfocused, so that a press reorders none.
  const [previewKeys, setPreviewKeys] = useState(doneKeys);
  if (!isFocused && previewKeys !== doneKeys) {
    setPreviewKeys(doneKeys);
  }

  return (
    <Section title="Steps" detail={formatStepProgress(doneKeys)}>
      <RowGroup>
        {listPreviewSteps(previewKeys).map((step) => (
          <StepRow
            key={step.key}
            step={step}
            player={player}
            doneKeys={doneKeys}
            timing={formatStepTiming(step, player.graduationYear)}
          />
        ))}
        <ListRow
          title={`See all ${STEPS.length} steps`}
          titleColor="accentText"
          subtitle={player.graduationYear ? null : 'Add a graduation year for real dates'}
          onPress={() => navigation.navigate('CollegeSteps')}
        />
      </RowGroup>
    </Section>
  );
}
