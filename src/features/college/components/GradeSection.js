import { useState } from 'react';
import { Icon, RowCard, RowGroup, Section } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { STEPS } from '../stepCatalog';
import { formatOpeningDate, formatSchoolYear } from '../stepRules';
import { StepRow } from './StepRow';

/** A grade that is complete when the screen opens starts folded into one row. */
export function GradeSection({ grade, player, doneKeys }) {
  const steps = STEPS.filter((step) => step.grade === grade);
  const [isFolded, setIsFolded] = useState(steps.every(({ key }) => doneKeys.includes(key)));
  const schoolYear = formatSchoolYear(grade, player.graduationYear);

  if (isFolded) {
    return (
      <RowCard
        icon="check"
        title={`Grade ${grade}`}
        subtitle={joinDetails([schoolYear, 'All done'])}
        aria-expanded={false}
        trailing={<Icon name="chevron-down" color="textMuted" />}
        onPress={() => setIsFolded(false)}
      />
    );
  }

  return (
    <Section title={`Grade ${grade}`} detail={schoolYear}>
      <RowGroup>
        {steps.map((step) => (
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
