import { useRouter } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useServices } from '../../services';
import { useStoreState } from '../../store';
import { ListRow, ListSection } from '../../ui';
import { formatRecentTimestamp } from './data-summary';
import { UNDO_LABELS } from './undo-labels';

/** Shown for as long as a restore or an import can be undone. */
export function UndoSection() {
  const router = useRouter();
  const { clock } = useServices();
  const undoCopy = useStoreState((state) => state.undoCopy);
  if (undoCopy === null) return null;
  const { action } = UNDO_LABELS[undoCopy.reason];
  return (
    <ListSection title="Spare copy">
      <ListRow
        icon={Undo2}
        label={action}
        description={`Your earlier data, saved ${formatRecentTimestamp(undoCopy.replacedAt, clock)}`}
        onPress={() => router.navigate('/sheets/undo')}
      />
    </ListSection>
  );
}
