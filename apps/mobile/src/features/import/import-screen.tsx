import { DateOrderStep } from './date-order-step';
import { ImportedStep } from './imported-step';
import { PreviewStep } from './preview-step';
import { ReadingStep } from './reading-step';
import { RefusedStep } from './refused-step';
import { StartStep } from './start-step';
import { useImportFlow } from './use-import-flow';

export function ImportScreen() {
  const { step, chooseFile, readFile, importHabits, returnToStart } = useImportFlow();
  const onChooseFile = () => void chooseFile();

  switch (step.name) {
    case 'start':
      return <StartStep onChooseFile={onChooseFile} />;
    case 'reading':
      return (
        <ReadingStep fileName={step.fileName} fraction={step.fraction} onCancel={returnToStart} />
      );
    case 'dateOrder':
      return (
        <DateOrderStep
          question={step.question}
          onAnswer={(dateOrder) => void readFile(step.pickedFile, dateOrder)}
          onChooseFile={onChooseFile}
        />
      );
    case 'preview':
      return <PreviewStep file={step.file} onImport={importHabits} onChooseFile={onChooseFile} />;
    case 'refused':
      return (
        <RefusedStep
          fileName={step.fileName}
          error={step.error}
          onChooseFile={onChooseFile}
          onShowGuides={returnToStart}
        />
      );
    case 'imported':
      return <ImportedStep habitPlans={step.habitPlans} onUndone={returnToStart} />;
  }
}
