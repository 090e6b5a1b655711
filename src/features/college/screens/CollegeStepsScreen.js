import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow, ProgressBar, RowGroup, ScreenHeader, ScrollScreen } from '../../../components';
import { selectActivePlayer } from '../../../store';
import { spacing } from '../../../theme';
import { CollegeGate } from '../components/CollegeGate';
import { GradeSection } from '../components/GradeSection';
import { GraduationYearRow } from '../components/GraduationYearRow';
import { ReviewNote } from '../components/ReviewNote';
import { selectDoneStepKeys } from '../selectors';
import { STEPS } from '../stepCatalog';
import { formatStepProgress, GRADES } from '../stepRules';

function CollegeSteps() {
  const player = useSelector(selectActivePlayer);
  const doneKeys = useSelector(selectDoneStepKeys);
  return (
    <ScrollScreen header={<ScreenHeader title="College steps" />}>
      <RowGroup>
        <ListRow
          icon="flag-checkered"
          title={`${player.name}’s path`}
          subtitle={`${formatStepProgress(doneKeys)} done`}
        >
          <ProgressBar
            label="Steps done"
            progress={doneKeys.length / STEPS.length}
            style={styles.progress}
          />
        </ListRow>
        <GraduationYearRow player={player} hint="Add it to see real dates" />
      </RowGroup>
      {GRADES.map((grade) => (
        <GradeSection key={grade} grade={grade} player={player} doneKeys={doneKeys} />
      ))}
      <ReviewNote />
    </ScrollScreen>
  );
}

export function CollegeStepsScreen() {
  return (
    <CollegeGate>
      <CollegeSteps />
    </CollegeGate>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm } });
