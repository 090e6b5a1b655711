import { useState } from 'react';
import { ScreenHeader, ScrollScreen, Text } from '../../../components';
import { QuestionCard } from './QuestionCard';
import { StepFooter } from './StepFooter';

export function QuestionsStep({ flow }) {
  const { questions } = flow.preview;
  const [answers, setAnswers] = useState(() =>
    Object.fromEntries(questions.map(({ id, answer }) => [id, answer])),
  );
  const footer = (
    <StepFooter
      request={flow}
      label="Preview"
      isDisabled={Object.values(answers).includes(null)}
      onPress={() => flow.applyChoices({ answers: { ...flow.choices.answers, ...answers } })}
    />
  );
  return (
    <ScrollScreen header={<ScreenHeader title="A few questions" />} footer={footer}>
      <Text color="textMuted">We’d rather ask than guess. Each answer covers the whole sheet.</Text>
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          value={answers[question.id]}
          onChange={(answer) => setAnswers({ ...answers, [question.id]: answer })}
        />
      ))}
    </ScrollScreen>
  );
}
