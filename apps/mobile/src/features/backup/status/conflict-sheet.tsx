import { FileError, type RemoteFile } from '@habit/core';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Files from 'lucide-react-native/icons/files';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStoreState } from '../../../store';
import { Button, ListRow, Separator, Sheet, Text, useGoBack } from '../../../ui';
import { ButtonStack } from '../../data-transfer/button-stack';
import { DataComparison } from '../../data-transfer/data-summary-tile';
import { useRestoreBackup } from '../../data-transfer/use-restore-backup';
import { useBackupController } from '../backup-context';
import type { BackupController, RestoreCandidate } from '../backup-controller';
import { FailureNotice } from '../failure-notice';
import type { ConflictResolution } from '../write-backup';
import { createRestoreRequest, getSavedTimestamp, useRemoteRestore } from './use-remote-restore';

function parseCandidate(
  controller: BackupController,
  file: RemoteFile,
): RestoreCandidate | FileError {
  try {
    return controller.parseRemoteBackup(file);
  } catch (error) {
    if (error instanceof FileError) return error;
    throw error;
  }
}

function ConflictChoices({ file }: { file: RemoteFile }) {
  const controller = useBackupController();
  const goBack = useGoBack();
  const openRestorePreview = useRemoteRestore('replace');
  const hasUndoCopy = useStoreState(({ undoCopy }) => undoCopy !== null);
  const { hasHabits, restoreBackup } = useRestoreBackup();
  const candidate = useMemo(() => parseCandidate(controller, file), [controller, file]);
  const [isConfirming, setIsConfirming] = useState(false);
  const isReadable = !(candidate instanceof FileError);

  /** This sheet already compares both sides, so only a phone with data to lose is asked again. */
  function restoreCandidate(readableCandidate: RestoreCandidate) {
    if (hasHabits || hasUndoCopy) openRestorePreview(readableCandidate);
    else restoreBackup(createRestoreRequest(controller, readableCandidate));
  }

  function resolveConflict(choice: ConflictResolution['choice']) {
    // A second tap finds the conflict already cleared.
    if (controller.state.getState().conflict !== file) return;
    void controller.backUp({ choice, file });
    goBack();
  }

  if (isConfirming) {
    return (
      <Sheet title="Replace the backup?">
        <Text color="textSecondary">
          {hasHabits
            ? 'Anything in it that isn’t on this phone will be lost.'
            : 'This phone has no habits, so the backup will become empty.'}
        </Text>
        <ButtonStack>
          <Button
            label="Replace backup"
            variant="danger"
            onPress={() => resolveConflict('replace')}
          />
          <Button label="Go back" variant="secondary" onPress={() => setIsConfirming(false)} />
        </ButtonStack>
      </Sheet>
    );
  }
  return (
    <Sheet title="There’s already a backup here">
      {isReadable ? (
        <DataComparison
          label="In the backup"
          data={candidate.data}
          savedAt={getSavedTimestamp(candidate.data)}
        />
      ) : (
        <FailureNotice failure={candidate} />
      )}
      {isReadable && !hasHabits && (
        <Button
          label="Restore it"
          icon={CloudDownload}
          onPress={() => restoreCandidate(candidate)}
        />
      )}
      <View>
        {isReadable && hasHabits && (
          <>
            <ListRow
              icon={CloudDownload}
              label="Restore it"
              description="Bring the backup onto this phone"
              onPress={() => restoreCandidate(candidate)}
            />
            <Separator />
          </>
        )}
        <ListRow
          icon={Files}
          label="Keep both"
          description="Copy it to a dated file, then back up this phone. Nothing is merged."
          onPress={() => resolveConflict('keepBoth')}
        />
        <Separator />
        <ListRow
          icon={CloudUpload}
          label="Replace it"
          description="Overwrite it with what’s on this phone"
          isDanger
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <Button label="Not now" variant="secondary" onPress={goBack} />
    </Sheet>
  );
}

export function ConflictSheet() {
  const controller = useBackupController();
  const goBack = useGoBack();
  // Held from the first render, so that the content stays while the sheet closes.
  const [file] = useState(() => controller.state.getState().conflict);

  if (file !== null) return <ConflictChoices file={file} />;
  return (
    <Sheet title="Nothing to decide">
      <Button label="Close" variant="secondary" onPress={goBack} />
    </Sheet>
  );
}
