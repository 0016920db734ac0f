import { useEffect, useState } from 'react';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { Button, Sheet, Text, useGoBack } from '../../ui';
import { ButtonStack } from './button-stack';
import { formatRecentTimestamp } from './data-summary';
import { DataComparison } from './data-summary-tile';
import { useRestoreBackup } from './use-restore-backup';
import { clearRestoreRequest, useRestoreRequest, type RestoreRequest } from './use-restore-preview';

function RestorePreview({ request }: { request: RestoreRequest }) {
  const store = useHabitStore();
  const { clock } = useServices();
  const [{ undoCopy }] = useState(() => store.getState());
  const { hasHabits, restoreBackup } = useRestoreBackup();
  const goBack = useGoBack();

  return (
    <Sheet title={hasHabits ? 'Replace everything with this backup?' : 'Restore this backup?'}>
      <DataComparison label="In the backup" data={request.data} savedAt={request.savedAt} />
      {(hasHabits || undoCopy !== null) && (
        <Text color="textSecondary">
          We keep a copy of what is here now, so you can undo this.
          {undoCopy !== null &&
            ` It replaces the spare copy from ${formatRecentTimestamp(undoCopy.replacedAt, clock)}.`}
        </Text>
      )}
      <ButtonStack>
        <Button
          variant={hasHabits ? 'danger' : 'primary'}
          label={hasHabits ? 'Replace' : 'Restore'}
          onPress={() => restoreBackup(request)}
        />
        <Button variant="secondary" label="Cancel" onPress={goBack} />
      </ButtonStack>
    </Sheet>
  );
}

export function RestoreSheet() {
  const request = useRestoreRequest();
  const goBack = useGoBack();

  useEffect(() => () => clearRestoreRequest(request), [request]);

  if (request !== null) return <RestorePreview request={request} />;
  return (
    <Sheet title="No backup chosen">
      <Text color="textSecondary">Choose one in Settings, under Your data.</Text>
      <Button variant="secondary" label="Close" onPress={goBack} />
    </Sheet>
  );
}
