import {
  formatDay,
  getDayState,
  getMissedWeek,
  listDays,
  type DayNumber,
  type HabitRecord,
} from '@habit/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, spacing, Text } from '../../ui';
import { DayCell } from '../board/day-cell';

interface WeekCorrectionProps {
  record: HabitRecord;
  missDay: DayNumber;
  onSave: (doneDays: DayNumber[]) => void;
  onCancel: () => void;
}

/** Lets the user choose which unmarked days of a failed week were done. */
export function WeekCorrection({ record, missDay, onSave, onCancel }: WeekCorrectionProps) {
  const [selectedDays, setSelectedDays] = useState<DayNumber[]>([]);
  const weekDays = listDays(getMissedWeek(missDay));

  function toggleDay(toggledDay: DayNumber) {
    setSelectedDays(weekDays.filter((day) => selectedDays.includes(day) !== (day === toggledDay)));
  }

  return (
    <>
      <View style={styles.week}>
        {weekDays.map((day) => {
          const savedState = getDayState(record.marks, day);
          return (
            <View key={day} style={styles.day}>
              <Text
                aria-hidden
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {formatDay(day, 'EEE')}
              </Text>
              <View style={styles.cell}>
                <DayCell
                  habitName={record.habit.name}
                  color={record.habit.color}
                  day={day}
                  state={selectedDays.includes(day) ? 'done' : savedState}
                  glyphSize={34}
                  isMuted={false}
                  onPress={savedState === 'clear' ? toggleDay : undefined}
                />
              </View>
            </View>
          );
        })}
      </View>
      <View style={styles.actions}>
        <Button
          label="Mark done"
          isDisabled={selectedDays.length === 0}
          onPress={() => onSave(selectedDays)}
        />
        <Button label="Back" variant="plain" onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -spacing.xs, marginVertical: spacing.xs },
  day: { flex: 1, gap: spacing.xs },
  cell: { flexDirection: 'row' },
  actions: { gap: spacing.sm },
});
