import { listArchivedRecords } from '@habit/core';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Download from 'lucide-react-native/icons/download';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useServices } from '../../services';
import { useHabitStore, useSettings, useStoreState } from '../../store';
import { ListRow, ListSection, Screen } from '../../ui';
import { AccountRow } from '../account/account-row';
import { BackupsRow } from '../backup/backups-row';
import { RestoreFileRow } from '../data-transfer/restore-file-row';
import { UndoSection } from '../data-transfer/undo-section';
import { ReminderSection } from '../reminder/reminder-section';
import { formatDayStart } from './format-day-start';
import { SegmentedRow } from './segmented-row';
import { WeekStartRow } from './week-start-row';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function BoardSection() {
  const router = useRouter();
  const store = useHabitStore();
  const { clock } = useServices();
  const { dayStartHour, theme } = useSettings();
  return (
    <ListSection title="Board">
      <WeekStartRow />
      <ListRow
        icon={MoonStar}
        label="New day starts at"
        value={formatDayStart(dayStartHour, clock.uses24HourClock())}
        onPress={() => router.navigate('/sheets/day-start')}
      />
      <SegmentedRow
        icon={SunMoon}
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => store.updateSettings({ theme: value })}
      />
    </ListSection>
  );
}

function HabitsSection() {
  const router = useRouter();
  const archivedCount = useStoreState((state) => listArchivedRecords(state.data).length);
  return (
    <ListSection title="Habits">
      <ListRow
        icon={ArrowUpDown}
        label="Reorder habits"
        onPress={() => router.navigate('/reorder')}
      />
      <ListRow
        icon={TreePalm}
        label="Take a break"
        onPress={() => router.navigate('/take-break')}
      />
      <ListRow
        icon={Archive}
        label="Archive"
        value={archivedCount === 0 ? undefined : String(archivedCount)}
        onPress={() => router.navigate('/archive')}
      />
    </ListSection>
  );
}

function DataSection() {
  const router = useRouter();
  return (
    <ListSection title="Your data">
      <BackupsRow />
      <ListRow
        icon={Share}
        label="Export JSON or CSV"
        onPress={() => router.navigate('/sheets/export')}
      />
      <RestoreFileRow />
      <ListRow
        icon={Download}
        label="Import from another app"
        onPress={() => router.navigate('/import')}
      />
      <ListRow
        icon={ShieldCheck}
        label="What is stored where"
        onPress={() => router.navigate('/privacy')}
      />
    </ListSection>
  );
}

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ListSection>
        <AccountRow />
      </ListSection>
      <ReminderSection />
      <BoardSection />
      <HabitsSection />
      <DataSection />
      <UndoSection />
    </Screen>
  );
}
