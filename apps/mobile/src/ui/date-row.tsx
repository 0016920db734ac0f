import { formatShortDay, type CalendarContext, type DayNumber } from '@habit/core';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '../services';
import { ListRow } from './list-row';

interface DateRowProps {
  label: string;
  value: DayNumber;
  minDay?: DayNumber;
  maxDay: DayNumber;
  context: CalendarContext;
  onChange: (day: DayNumber) => void;
}

/** Returns "Today", "Yesterday" or "Sun 10 Jan". */
function formatRelativeDay(day: DayNumber, today: DayNumber): string {
  return ['Today', 'Yesterday'][today - day] ?? formatShortDay(day, today);
}

/** A list row that opens the system's date picker. */
export function DateRow({ context, ...pickerProps }: DateRowProps) {
  const { DatePicker } = useServices().pickers;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        icon={Calendar}
        label={pickerProps.label}
        value={formatRelativeDay(pickerProps.value, context.today)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DatePicker
          {...pickerProps}
          weekStart={context.weekStart}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
