import { Badge, BadgeRow, Button, RowCard, Sheet, Text, useOpenUrl } from '../../../components';
import { getHost } from '../../../utils/urls';
import { formatStepTiming } from '../stepRules';
import { ReviewNote } from './ReviewNote';

export function StepSheet({ step, graduationYear, isDone, onChange, onClose }) {
  const openUrl = useOpenUrl();

  function toggleDone() {
    onClose();
    onChange(!isDone);
  }

  return (
    <Sheet
      isOpen
      title={step.title}
      onClose={onClose}
      footer={
        <Button
          label={isDone ? 'Mark as not done' : 'Mark as done'}
          variant={isDone ? 'secondary' : 'primary'}
          onPress={toggleDone}
        />
      }
    >
      <BadgeRow>
        <Badge
          label={formatStepTiming(step, graduationYear)}
          tone="accent"
          icon="calendar-blank-outline"
        />
      </BadgeRow>
      <Text>{step.explanation}</Text>
      <RowCard
        role="link"
        icon="open-in-new"
        title={step.link.label}
        subtitle={getHost(step.link.url)}
        onPress={() => openUrl(step.link.url)}
      />
      <ReviewNote />
    </Sheet>
  );
}
