import { createDayNumber, MILLISECONDS_PER_DAY, MIN_YEAR, type DayNumber } from '@habit/core';
import DateTimePicker, {
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps, Pickers, TimePickerProps } from '../services';
import { clock } from './clock';

const IS_DIALOG = Platform.OS === 'android';
const EARLIEST_DAY = createDayNumber(MIN_YEAR, 1, 1);

// Both pickers work in UTC, so that neither the phone's zone nor a clock change shifts a value.
const toUtcNoon = (day: DayNumber) => new Date((day + 0.5) * MILLISECONDS_PER_DAY);

/** Android updates its open dialog whenever a callback prop changes, so these keep their identity. */
function useValueHandler(onValue: (date: Date) => void, onClose: () => void) {
  const callbacksRef = useRef({ onValue, onClose });
  useEffect(() => {
    callbacksRef.current = { onValue, onClose };
  });
  const onDismiss = useCallback(() => callbacksRef.current.onClose(), []);
  const onValueChange = useCallback((_event: DateTimePickerChangeEvent, date: Date) => {
    if (IS_DIALOG) callbacksRef.current.onClose();
    callbacksRef.current.onValue(date);
  }, []);
  return { onDismiss, onValueChange };
}

function DatePicker(props: DatePickerProps) {
  const handlers = useValueHandler(
    (date) => props.onChange(Math.floor(date.getTime() / MILLISECONDS_PER_DAY)),
    props.onClose,
  );
  return (
    <DateTimePicker
      mode="date"
      display={IS_DIALOG ? 'default' : 'inline'}
      timeZoneName="UTC"
      accessibilityLabel={props.label}
      value={toUtcNoon(props.value)}
      minimumDate={toUtcNoon(props.minDay ?? EARLIEST_DAY)}
      maximumDate={toUtcNoon(props.maxDay)}
      firstDayOfWeek={props.weekStart}
      {...handlers}
    />
  );
}

function TimePicker({ label, value, onChange, onClose }: TimePickerProps) {
  const handlers = useValueHandler((date) => onChange(date.toISOString().slice(11, 16)), onClose);
  return (
    <DateTimePicker
      mode="time"
      display={IS_DIALOG ? 'default' : 'spinner'}
      timeZoneName="UTC"
      accessibilityLabel={label}
      value={new Date(`2001-01-01T${value}:00Z`)}
      is24Hour={clock.uses24HourClock()}
      {...handlers}
    />
  );
}

export const pickers: Pickers = { DatePicker, TimePicker };
