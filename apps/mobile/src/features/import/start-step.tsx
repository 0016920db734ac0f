import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Button, ListSection, Notice, Screen } from '../../ui';
import { ExportGuideRow } from './export-guide-row';
import { EXPORT_GUIDES, type ExportGuide } from './export-guides';
import { StepHeading } from './step-heading';

export function StartStep({ onChooseFile }: { onChooseFile: () => void }) {
  const [expandedGuide, setExpandedGuide] = useState<ExportGuide | null>(null);
  return (
    <Screen
      title="Import"
      footer={<Button label="Choose a file" icon={FolderOpen} onPress={onChooseFile} />}
    >
      <StepHeading
        title="Bring your history"
        message="Choose an export from your old tracker, and see your runs and restarts here."
      />
      <ListSection title="How to export from" footer="A CSV exported from Habit Board works too.">
        {EXPORT_GUIDES.map((guide) => (
          <ExportGuideRow
            key={guide.sourceName}
            guide={guide}
            isExpanded={guide === expandedGuide}
            onToggle={() => setExpandedGuide(guide === expandedGuide ? null : guide)}
          />
        ))}
      </ListSection>
      <Notice
        icon={ShieldCheck}
        title="Nothing here is overwritten"
        message="The file is read on your phone. You see a preview first, and you can undo."
      />
    </Screen>
  );
}
