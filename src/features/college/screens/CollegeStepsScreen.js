import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ProgressBar,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  SummaryCard,
  Text,
} from '../../../components';
import { selectActivePlayer } from '../../../store';
import { spacing } from '../../../theme';
import { CollegeGate } from '../components/CollegeGate';
import { GraduationYearRow } from '../components/GraduationYearRow';
import { ReviewNote } from '../components/ReviewNote';
import { StepRow } from '../components/StepRow';
import { selectDoneStepKeys } from '../selectors';
import { STEPS } from '../stepCatalog';
import { formatOpeningDate, formatSchoolYear, formatStepProgress, GRADES } from '../stepRules';

function GradeSection({ grade, player, doneKeys }) {
  return (
    <Section title={`Grade ${grade}`} detail={formatSchoolYear(grade, player.graduationYear)}>
      <RowGroup>
        {STEPS.filter((step) => step.grade === grade).map((step) => (
          <StepRow
            key={step.key}
            step={step}
            player={player}
            doneKeys={doneKeys}
            timing={formatOpeningDate(step, player.graduationYear)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CollegeSteps() {
  const player = useSelector(selectActivePlayer);
  const doneKeys = useSelector(selectDoneStepKeys);
  return (
    <ScrollScreen header={<ScreenHeader title="College steps" />}>
      <SummaryCard>
        <Text variant="bodyStrong">{`${player.name}’s path`}</Text>
        <Text variant="hero" color="accentText" isTabular>
          {`${formatStepProgress(doneKeys)} done`}
        </Text>
        <ProgressBar
          label="Steps done"
          progress={doneKeys.length / STEPS.length}
          style={styles.progress}
        />
      </SummaryCard>
      <RowGroup>
        <GraduationYearRow player={player} />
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
