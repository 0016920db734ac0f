import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';
import { useStoreState } from '../../../store';
import {
  Card,
  ProgressBar,
  radius,
  spacing,
  Text,
  useTheme,
  type IconComponent,
} from '../../../ui';
import { useBackupState } from '../backup-context';
import type { BackupActivity, BackupState } from '../backup-state';
import { useLastBackupAge } from '../use-last-backup-age';

interface Status {
  icon: IconComponent;
  title: string;
  detail: string;
  progressFraction?: number;
  isUpToDate?: boolean;
}

const BACKING_UP = { icon: CloudUpload, title: 'Backing up…' };

const STATUSES_BY_ACTIVITY: Record<BackupActivity, Status> = {
  checking: { ...BACKING_UP, detail: 'Checking what’s there', progressFraction: 0.2 },
  copying: { ...BACKING_UP, detail: 'Keeping the earlier backup', progressFraction: 0.45 },
  uploading: { ...BACKING_UP, detail: 'Sending your record', progressFraction: 0.7 },
  downloading: {
    icon: CloudDownload,
    title: 'Fetching your backup…',
    detail: 'Nothing changes until you confirm',
    progressFraction: 0.5,
  },
};

function getStatus(state: BackupState, lastBackupAge: string | null, hasHabits: boolean): Status {
  if (state.activity !== null) return STATUSES_BY_ACTIVITY[state.activity];
  if (state.isQueued) {
    return { icon: CloudOff, title: 'Will retry when online', detail: 'Your backup is queued' };
  }
  if (lastBackupAge === null && state.conflict !== null) {
    return { icon: Cloud, title: 'Found a backup', detail: 'This phone hasn’t restored it' };
  }
  if (lastBackupAge === null) {
    const detail = hasHabits ? 'Your record is only on this phone' : 'There are no habits to save';
    return { icon: Cloud, title: 'Not backed up yet', detail };
  }
  const title = `Backed up ${lastBackupAge}`;
  if (state.hasChanges) return { icon: Cloud, title, detail: 'You’ve made changes since' };
  const isUpToDate = state.failure === null && state.conflict === null;
  return { icon: isUpToDate ? CloudCheck : Cloud, title, detail: 'No changes since', isUpToDate };
}

export function StatusCard() {
  const { colors, getHabitColor, getHabitTint } = useTheme();
  const lastBackupAge = useLastBackupAge();
  const hasHabits = useStoreState(({ data }) => data.records.length > 0);
  const status = useBackupState((state) => getStatus(state, lastBackupAge, hasHabits));
  const { icon: Icon, isUpToDate, progressFraction } = status;
  const backgroundColor = isUpToDate ? getHabitTint('green') : colors.fill;

  return (
    <Card>
      <View style={styles.row}>
        <View style={[styles.iconCircle, { backgroundColor }]}>
          <Icon size={24} color={isUpToDate ? getHabitColor('green') : colors.text} />
        </View>
        <View aria-live="polite" collapsable={false} style={styles.labels}>
          <Text variant="headline">{status.title}</Text>
          <Text variant="footnote" color="textSecondary">
            {status.detail}
          </Text>
          {progressFraction !== undefined && (
            <View style={styles.progress}>
              <ProgressBar label={status.title} fraction={progressFraction} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  labels: { flex: 1, gap: 2 },
  progress: { marginTop: spacing.xs },
});
