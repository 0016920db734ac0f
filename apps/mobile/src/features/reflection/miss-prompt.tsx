import {
  formatCount,
  formatShortDay,
  getMissedWeek,
  getWeekResult,
  isWeeklyHabit,
  listRestCorrectionDays,
  type DayNumber,
  type DayState,
  type HabitRecord,
  type Miss,
} from '@habit/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { useHabitStore, useRecord, useToday } from '../../store';
import { Button, spacing, type Toast } from '../../ui';
import { AnswerForm } from './answer-form';
import { formatMissDate } from './format-miss';
import { PromptHeading } from './prompt-heading';
import { createDismissal } from './reflection-inputs';
import { useAnswerDraft } from './use-answer-draft';
import { WeekCorrection } from './week-correction';

interface MissPromptProps {
  miss: Miss;
  /** The prompt's position among those of an app open. Absent when the user opened it. */
  sequence?: { promptNumber: number; promptTotal: number; onSkipAll?: () => void };
  /** Called once the miss is answered, skipped or corrected. `toast` confirms a correction. */
  onFinished: (toast?: Toast) => void;
}

/** Returns "1 day done that week, and your goal is 3." */
function formatWeekResult(record: HabitRecord, missDay: DayNumber, today: DayNumber): string {
  const { doneCount } = getWeekResult(record, getMissedWeek(missDay).startDay, today);
  return `${formatCount(doneCount, 'day')} done that week, and your goal is ${record.habit.timesPerWeek}.`;
}

/** Asks what got in the way, and offers to correct the mark instead. */
export function MissPrompt({ miss, sequence, onFinished }: MissPromptProps) {
  const store = useHabitStore();
  const { haptics } = useServices();
  const today = useToday();
  const record = useRecord(miss.habitId);
  const draft = useAnswerDraft(miss);
  const [isCorrectingWeek, setIsCorrectingWeek] = useState(false);
  if (record === undefined) return null;

  const { habit } = record;
  const isWeekly = isWeeklyHabit(habit);
  const restDays = listRestCorrectionDays(record, miss.day);
  const hasCounter = sequence !== undefined && sequence.promptTotal > 1;

  function markDays(days: readonly DayNumber[], state: DayState): boolean {
    const isSaved = store.setMarks(days.map((day) => ({ habitId: habit.id, day, state })));
    if (isSaved) haptics.play('impact');
    return isSaved;
  }

  function finishWithoutAnswer(toast?: Toast) {
    draft.clear();
    onFinished(toast);
  }

  function correctMiss(days: readonly DayNumber[], state: DayState) {
    if (!markDays(days, state)) return;
    const description = state === 'clear' ? 'clean' : state;
    const dayLabels = days.map((day) => formatShortDay(day, today)).join(', ');
    finishWithoutAnswer({ message: `Marked ${habit.name} ${description} ${dayLabels}.` });
  }

  function skipPrompt() {
    if (store.saveReflections([createDismissal(miss)])) finishWithoutAnswer();
  }

  function correctAsKept() {
    if (isWeekly) setIsCorrectingWeek(true);
    else correctMiss([miss.day], habit.kind === 'build' ? 'done' : 'clear');
  }

  function saveDoneDays(days: readonly DayNumber[]) {
    const isMissRemoved = days.length >= restDays.length;
    if (isMissRemoved) correctMiss(days, 'done');
    else if (markDays(days, 'done')) setIsCorrectingWeek(false);
  }

  return (
    <>
      <PromptHeading
        habit={habit}
        dateLabel={formatMissDate(habit, miss.day, today)}
        counter={hasCounter ? `${sequence.promptNumber} of ${sequence.promptTotal}` : undefined}
        title={isCorrectingWeek ? 'Which days did you do it?' : 'What got in the way?'}
        message={isWeekly ? formatWeekResult(record, miss.day, today) : undefined}
      />
      {isCorrectingWeek ? (
        <WeekCorrection
          record={record}
          missDay={miss.day}
          onSave={saveDoneDays}
          onCancel={() => setIsCorrectingWeek(false)}
        />
      ) : (
        <>
          <AnswerForm
            miss={miss}
            secondaryButton={
              sequence
                ? { label: 'Skip', onPress: skipPrompt }
                : { label: 'Cancel', onPress: finishWithoutAnswer }
            }
            onSaved={onFinished}
          />
          <View style={styles.shortcuts}>
            <Button
              variant="text"
              label={habit.kind === 'build' ? 'I did it' : 'I didn’t slip'}
              style={styles.shortcut}
              onPress={correctAsKept}
            />
            <Button
              variant="text"
              label={isWeekly ? 'It was a rest week' : 'It was a rest day'}
              style={styles.shortcut}
              onPress={() => correctMiss(restDays, 'rest')}
            />
            {sequence?.onSkipAll && (
              <Button
                variant="plain"
                label="Skip all"
                style={styles.shortcut}
                onPress={sequence.onSkipAll}
              />
            )}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: -spacing.sm,
  },
  shortcut: { paddingHorizontal: spacing.sm },
});
