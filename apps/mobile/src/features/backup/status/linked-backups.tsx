import type { BackupLocation } from '@habit/core';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Folder from 'lucide-react-native/icons/folder';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useServices } from '../../../services';
import { Button, Dialog, ListRow, ListSection, SwitchRow, useToast } from '../../../ui';
import { useBackupController, useBackupState } from '../backup-context';
import { formatRepository, PROVIDER_NAMES } from '../backup-labels';
import { FailureNotice } from '../failure-notice';
import { useAuthorization } from '../link/use-authorization';
import { PROVIDER_ICONS } from '../provider-icons';
import { ConflictNotice } from './conflict-notice';
import { StatusCard } from './status-card';
import { useRemoteRestore } from './use-remote-restore';

function UnlinkRow({ providerName, isDisabled }: { providerName: string; isDisabled: boolean }) {
  const controller = useBackupController();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        label={`Unlink ${providerName}`}
        icon={Unlink}
        isDanger
        isDisabled={isDisabled}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Unlink ${providerName}?`}
          message={`Backups will stop. Your habits stay on this phone, and the files already in ${providerName} stay there.`}
          confirmButton={{
            label: 'Unlink',
            variant: 'danger',
            onPress: () => void controller.unlink(),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** What the Backups screen shows once a provider is linked. */
export function LinkedBackups({ location }: { location: BackupLocation }) {
  const router = useRouter();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const controller = useBackupController();
  const authorization = useAuthorization();
  const openRestorePreview = useRemoteRestore();
  const download = useMutation({ mutationFn: () => controller.downloadBackup() });
  const { activity, conflict, isAutomatic, ...state } = useBackupState((current) => current);
  const failure = authorization.failure ?? state.failure;
  const isBusy = activity !== null || authorization.isPending;
  const providerName = PROVIDER_NAMES[location.provider];
  const repository = location.provider === 'github' ? location.repository : undefined;

  const chooseRepository = () => router.navigate('/backups/repository');
  const chooseDirectory = () =>
    router.navigate({ pathname: '/backups/directory', params: repository });
  const actionsByRemedy = {
    wait: undefined,
    relink: {
      label: 'Link again',
      onPress: () => authorization.startAuthorization(location.provider),
    },
    chooseRepository: { label: 'Choose a repository', onPress: chooseRepository },
    chooseDirectory: { label: 'Choose a folder', onPress: chooseDirectory },
  };
  const remedy = state.failure?.remedy;

  async function backUpNow() {
    const outcome = await controller.backUp();
    if (outcome === 'saved') haptics.play('success');
    if (outcome === 'empty') showToast({ message: 'Nothing to back up yet. Add a habit first.' });
  }

  // A callback passed to `mutate` does not run after the screen has closed.
  function restoreBackup() {
    download.mutate(undefined, {
      onSuccess(candidate) {
        if (candidate !== null) openRestorePreview(candidate);
      },
    });
  }

  return (
    <>
      <StatusCard />
      {conflict && <ConflictNotice conflict={conflict} />}
      <ListSection>
        <ListRow
          label={providerName}
          icon={PROVIDER_ICONS[location.provider]}
          value={repository && formatRepository(repository)}
          isDisabled={isBusy}
          onPress={repository && chooseRepository}
        />
        <ListRow
          label="Folder"
          icon={Folder}
          value={location.directory}
          isDisabled={isBusy}
          onPress={chooseDirectory}
        />
        <SwitchRow
          label="Automatic backup"
          description="Once a day, after a change"
          icon={RefreshCw}
          isOn={isAutomatic}
          onChange={(isOn) => controller.state.setState({ isAutomatic: isOn })}
        />
      </ListSection>
      <Button label="Back up now" isDisabled={isBusy} onPress={() => void backUpNow()} />
      {/* Between the two actions that can fail, so that it is in view at any text size. */}
      {failure && <FailureNotice failure={failure} action={remedy && actionsByRemedy[remedy]} />}
      <ListSection>
        <ListRow label="Restore" icon={CloudDownload} isDisabled={isBusy} onPress={restoreBackup} />
        <UnlinkRow providerName={providerName} isDisabled={isBusy} />
      </ListSection>
    </>
  );
}
