import { ColumnsStep } from '../components/ColumnsStep';
import { DoneStep } from '../components/DoneStep';
import { FullAccessGate } from '../components/FullAccessGate';
import { PasteStep } from '../components/PasteStep';
import { PreviewStep } from '../components/PreviewStep';
import { QuestionsStep } from '../components/QuestionsStep';
import { SourceStep } from '../components/SourceStep';
import { useImportFlow } from '../hooks/useImportFlow';

const STEPS = {
  source: SourceStep,
  paste: PasteStep,
  columns: ColumnsStep,
  questions: QuestionsStep,
  preview: PreviewStep,
  done: DoneStep,
};

function ImportFlow({ initialCollection }) {
  const flow = useImportFlow(initialCollection);
  const Step = STEPS[flow.step];
  return <Step key={flow.previewId} flow={flow} />;
}

export function ImportScreen({ route }) {
  return (
    <FullAccessGate title="Import">
      <ImportFlow initialCollection={route.params?.collection ?? 'tournaments'} />
    </FullAccessGate>
  );
}
