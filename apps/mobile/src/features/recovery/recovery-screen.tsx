import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useStoreState } from '../../store';
import { EmptyState, ListSection, Screen } from '../../ui';
import { ExportRow } from '../data-transfer/export-row';
import { UnreadableDataScreen } from './unreadable-data-screen';

/** Offers nothing that writes: the data is intact, and a newer app reads it. */
function NewerFormatScreen() {
  return (
    <Screen leading="none">
      <EmptyState
        icon={CircleArrowUp}
        title="Update the app to carry on"
        message="Your habits were saved by a newer version of Habit Board. They’re safe, and will be here once you update. Don’t delete the app, as that deletes them too."
      />
      <ListSection>
        <ExportRow format="raw" />
      </ListSection>
    </Screen>
  );
}

/** Replaces the navigator while the stored data cannot be loaded, so it opens no routes. */
export function RecoveryScreen() {
  const isNewerFormat = useStoreState((state) => state.loadFailure === 'newerFormat');
  return isNewerFormat ? <NewerFormatScreen /> : <UnreadableDataScreen />;
}
