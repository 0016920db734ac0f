import { parseIsoDate, toIsoDate } from '@habit/core';
import type { DatePickerProps, Pickers, TimePickerProps } from '@habit/mobile/src/services';

const INPUT_STYLE = {
  marginBottom: 12,
  padding: 12,
  border: 0,
  borderRadius: 14,
  background: 'rgba(128, 128, 128, 0.15)',
  font: '16px Figtree_500Medium',
};

function DatePicker({ label, value, minDay, maxDay, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={`${label} picker`}
      style={INPUT_STYLE}
      defaultValue={toIsoDate(value)}
      min={minDay === undefined ? undefined : toIsoDate(minDay)}
      max={toIsoDate(maxDay)}
      onChange={({ target }) => {
        const day = parseIsoDate(target.value);
        if (day !== null && target.validity.valid) onChange(day);
      }}
    />
  );
}

function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={`${label} picker`}
      style={INPUT_STYLE}
      defaultValue={value}
      onChange={({ target }) => {
        if (target.value !== '') onChange(target.value);
      }}
    />
  );
}

export const browserPickers: Pickers = { DatePicker, TimePicker };
