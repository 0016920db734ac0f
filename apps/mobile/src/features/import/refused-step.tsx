import type { FileError } from '@habit/core';
import FileX from 'lucide-react-native/icons/file-x';
import { Button, EmptyState, Screen, Text, useAnnouncement } from '../../ui';

interface RefusedStepProps {
  fileName: string | null;
  error: FileError;
  onChooseFile: () => void;
  onShowGuides: () => void;
}

export function RefusedStep({ fileName, error, onChooseFile, onShowGuides }: RefusedStepProps) {
  useAnnouncement(error.message);
  return (
    <Screen
      title="Import"
      footer={
        <>
          <Button label="Choose another file" onPress={onChooseFile} />
          <Button label="How to export" variant="plain" onPress={onShowGuides} />
        </>
      }
    >
      <EmptyState icon={FileX} title={error.title} message={error.detail}>
        <Text variant="footnote" color="textSecondary" align="center">
          {fileName === null ? 'Nothing was imported.' : `Nothing was imported from ${fileName}`}
        </Text>
      </EmptyState>
    </Screen>
  );
}
