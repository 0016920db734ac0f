import { EMPTY_USER_DATA, type UserData } from '@habit/core';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useHabitStore } from '../../store';
import { Button, Card, Dialog, EmptyState, ListRow, ListSection, Screen, useToast } from '../../ui';
import { BackupFileRow } from '../data-transfer/backup-file-row';
import { DataSummaryTile } from '../data-transfer/data-summary-tile';
import { ExportRow } from '../data-transfer/export-row';

const SET_ASIDE_MESSAGE = 'The data that can’t be read is set aside on this phone, not deleted.';

export function UnreadableDataScreen() {
  const store = useHabitStore();
  const { showToast } = useToast();
  const [lastGoodCopy] = useState(() => store.readLastGoodCopy());
  const [pickedData, setPickedData] = useState<UserData | null>(null);
  const [isStartingAfresh, setIsStartingAfresh] = useState(false);

  /** Ends the load failure with `data`. Returns false for a second tap, or a failed write. */
  function recoverWith(data: UserData): boolean {
    return store.getState().loadFailure === 'unreadable' && store.replaceData(data, 'restore');
  }

  function restoreLastGoodCopy(data: UserData) {
    if (recoverWith(data)) showToast({ message: 'Your habits are back' });
  }

  function restorePickedData(data: UserData) {
    setPickedData(null);
    // The next last good copy overwrites this one, so it is loaded first to become the undo copy.
    const isRestored =
      lastGoodCopy === null
        ? recoverWith(data)
        : recoverWith(lastGoodCopy.data) && store.replaceData(data, 'restore');
    if (isRestored) showToast({ message: 'Backup restored' });
  }

  function startAfresh() {
    setIsStartingAfresh(false);
    recoverWith(EMPTY_USER_DATA);
  }

  return (
    <Screen leading="none">
      <EmptyState
        icon={LifeBuoy}
        title="We couldn’t read your data"
        message={
          lastGoodCopy === null
            ? 'It’s still on this phone, but it’s damaged. A backup can bring your habits back.'
            : 'This phone kept a second copy. It may be missing your latest changes.'
        }
      />
      {lastGoodCopy !== null && (
        <Card>
          <DataSummaryTile label="Last good copy" {...lastGoodCopy} />
          <Button label="Use this copy" onPress={() => restoreLastGoodCopy(lastGoodCopy.data)} />
        </Card>
      )}
      <ListSection footer={SET_ASIDE_MESSAGE}>
        <BackupFileRow description="A JSON file from Habit Board" onParsed={setPickedData} />
        <ExportRow format="raw" />
        {lastGoodCopy === null && (
          <ListRow
            icon={Sprout}
            label="Start afresh"
            description="Then restore from GitHub or Google Drive, if you back up there"
            onPress={() => setIsStartingAfresh(true)}
          />
        )}
      </ListSection>
      {pickedData !== null && (
        <Dialog
          title="Restore this backup?"
          message={SET_ASIDE_MESSAGE}
          confirmButton={{ label: 'Restore', onPress: () => restorePickedData(pickedData) }}
          onCancel={() => setPickedData(null)}
        >
          <DataSummaryTile label="In the backup" data={pickedData} />
        </Dialog>
      )}
      {isStartingAfresh && (
        <Dialog
          title="Start with an empty board?"
          message="If you’d like someone to try to repair your old data, export the raw data first."
          confirmButton={{ label: 'Start empty', variant: 'danger', onPress: startAfresh }}
          onCancel={() => setIsStartingAfresh(false)}
        />
      )}
    </Screen>
  );
}
