import { createDayNumber, fromLocalDate, MIN_YEAR, toLocalDate } from '@habit/core';
import DateTimePicker, {
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps, Pickers, TimePickerProps } from '../services';
import { clock } from './clock';

const IS_DIALOG = Platform.OS === 'android';
const EARLIEST_DAY = createDayNumber(MIN_YEAR, 1, 1);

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

/** Works in the phone's zone: Android's calendar applies its limits there, whatever `timeZoneName` is. */
function DatePicker(props: DatePickerProps) {
  const handlers = useValueHandler((date) => props.onChange(fromLocalDate(date)), props.onClose);
  return (
    <DateTimePicker
      mode="date"
      display={IS_DIALOG ? 'default' : 'inline'}
      accessibilityLabel={props.label}
      value={toLocalDate(props.value)}
      minimumDate={toLocalDate(props.minDay ?? EARLIEST_DAY)}
      maximumDate={toLocalDate(props.maxDay)}
      firstDayOfWeek={props.weekStart}
      {...handlers}
    />
  );
}

/** Works in UTC, so that no clock change shifts a value. */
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
