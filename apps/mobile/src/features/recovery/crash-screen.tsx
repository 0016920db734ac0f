import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useStoreState } from '../../store';
import { Button, EmptyState, ListSection, Screen } from '../../ui';
import { ExportRow } from '../data-transfer/export-row';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const isDataLoaded = useStoreState((state) => state.loadFailure === null);
  return (
    <Screen leading="none" footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong"
        message="The app ran into a problem. Everything you saved is still on this phone."
      />
      <ListSection title="If it keeps happening, take a copy">
        <ExportRow format={isDataLoaded ? 'json' : 'raw'} />
      </ListSection>
    </Screen>
  );
}
