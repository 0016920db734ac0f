import FileSearch from 'lucide-react-native/icons/file-search';
import { Button, EmptyState, ProgressBar, Screen } from '../../ui';

interface ReadingStepProps {
  fileName: string | null;
  fraction: number;
  onCancel: () => void;
}

export function ReadingStep({ fileName, fraction, onCancel }: ReadingStepProps) {
  return (
    <Screen
      title="Import"
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <EmptyState icon={FileSearch} title="Reading your history" message={fileName ?? undefined}>
        <ProgressBar label="Reading the file" fraction={fraction} />
      </EmptyState>
    </Screen>
  );
}
