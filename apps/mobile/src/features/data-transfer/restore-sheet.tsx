import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { Button, Sheet, Text, useGoBack } from '../../ui';
import { ButtonStack } from './button-stack';
import { formatRecentTimestamp } from './data-summary';
import { DataComparison } from './data-summary-tile';
import { clearRestoreRequest, useRestoreRequest, type RestoreRequest } from './use-restore-preview';
import { useUndoToast } from './use-undo-toast';

function RestorePreview({ data, savedAt, onRestored }: RestoreRequest) {
  const store = useHabitStore();
  const { clock, haptics } = useServices();
  const [{ undoCopy }] = useState(() => store.getState());
  const showUndoToast = useUndoToast();
  const goBack = useGoBack();
  const isRestoredRef = useRef(false);

  function restoreBackup() {
    // A second replacement would overwrite the undo copy with the backup itself.
    if (isRestoredRef.current || !store.replaceData(data, 'restore')) return;
    isRestoredRef.current = true;
    haptics.play('success');
    showUndoToast('Backup restored');
    goBack();
    onRestored?.();
  }

  return (
    <Sheet title="Replace everything with this backup?">
      <DataComparison label="In the backup" data={data} savedAt={savedAt} />
      <Text color="textSecondary">
        We keep a copy of what is here now, so you can undo this.
        {undoCopy !== null &&
          ` It replaces the spare copy from ${formatRecentTimestamp(undoCopy.replacedAt, clock)}.`}
      </Text>
      <ButtonStack>
        <Button variant="danger" label="Replace" onPress={restoreBackup} />
        <Button variant="secondary" label="Cancel" onPress={goBack} />
      </ButtonStack>
    </Sheet>
  );
}

export function RestoreSheet() {
  const request = useRestoreRequest();
  const goBack = useGoBack();

  useEffect(() => () => clearRestoreRequest(request), [request]);

  if (request !== null) return <RestorePreview {...request} />;
  return (
    <Sheet title="No backup chosen">
      <Text color="textSecondary">Choose one in Settings, under Your data.</Text>
      <Button variant="secondary" label="Close" onPress={goBack} />
    </Sheet>
  );
}
