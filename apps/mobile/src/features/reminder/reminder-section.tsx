import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services';
import { useHabitStore, useSettings } from '../../store';
import { ListRow, ListSection, SwitchRow } from '../../ui';
import { formatTime } from './format-time';
import { ReminderNotice } from './reminder-notice';

function ReminderTimeRow() {
  const store = useHabitStore();
  const { clock, pickers } = useServices();
  const { reminderTime } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <ListRow
        icon={Clock}
        label="Time"
        value={formatTime(reminderTime, clock.uses24HourClock())}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <pickers.TimePicker
          label="Reminder time"
          value={reminderTime}
          onChange={(time) => store.updateSettings({ reminderTime: time })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

export function ReminderSection() {
  const store = useHabitStore();
  const { reminderOn } = useSettings();
  return (
    <>
      <ListSection title="Reminder">
        <SwitchRow
          icon={Bell}
          label="Daily reminder"
          isOn={reminderOn}
          onChange={(isOn) => void store.updateSettings({ reminderOn: isOn })}
        />
        {reminderOn && <ReminderTimeRow />}
      </ListSection>
      <ReminderNotice />
    </>
  );
}
