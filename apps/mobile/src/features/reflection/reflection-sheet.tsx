import {
  findRecord,
  findReflection,
  isArchived,
  isMissDay,
  PROMPT_WINDOW_DAYS,
  type DayNumber,
  type Habit,
  type Reflection,
} from '@habit/core';
import { useState } from 'react';
import { useCalendarContext, useHabitStore, useRecord, useToday } from '../../store';
import { Button, Sheet, Text, useGoBack, useToast } from '../../ui';
import { AnswerForm } from './answer-form';
import { formatMissDate } from './format-miss';
import { MissPrompt } from './miss-prompt';
import { PromptHeading } from './prompt-heading';
import { createAnswerInput, createDismissal } from './reflection-inputs';
import { useAnswerDraft } from './use-answer-draft';

interface ReflectionEditorProps {
  habit: Habit;
  day: DayNumber;
  reflection: Reflection;
}

function ReflectionEditor({ habit, day, reflection }: ReflectionEditorProps) {
  const store = useHabitStore();
  const today = useToday();
  const closeSheet = useGoBack();
  const { showToast } = useToast();
  const miss = { habitId: habit.id, day };
  const draft = useAnswerDraft(miss);
  const savedAnswer = { tags: reflection.tags, note: reflection.note };

  function restoreReflection() {
    const isHabitKept = findRecord(store.getState().data, habit.id) !== undefined;
    if (isHabitKept) store.saveReflections([createAnswerInput(miss, savedAnswer)]);
  }

  function deleteReflection() {
    // A dismissal replaces a recent answer, so that the prompt does not ask again.
    const isDeleted =
      day >= today - PROMPT_WINDOW_DAYS
        ? store.saveReflections([createDismissal(miss)])
        : store.deleteReflection(habit.id, reflection.id);
    if (!isDeleted) return;
    draft.clear();
    showToast({
      message: 'Reflection deleted.',
      action: { label: 'Undo', onPress: restoreReflection },
    });
    closeSheet();
  }

  return (
    <>
      <PromptHeading
        habit={habit}
        dateLabel={formatMissDate(habit, day, today)}
        title="What got in the way?"
      />
      <AnswerForm
        miss={miss}
        savedAnswer={savedAnswer}
        secondaryButton={{ label: 'Delete', variant: 'dangerSecondary', onPress: deleteReflection }}
        onSaved={closeSheet}
      />
    </>
  );
}

/** Edits the reflection of `day`, or asks about its miss when it has none. */
export function ReflectionSheet({ habitId, day }: { habitId: string; day: DayNumber | null }) {
  const context = useCalendarContext();
  const closeSheet = useGoBack();
  const { showToast } = useToast();
  // The sheet keeps its content while it closes after a change.
  const [record] = useState(useRecord(habitId));

  if (record !== undefined && day !== null && !isArchived(record.habit)) {
    const reflection = findReflection(record, day);
    if (reflection?.dismissed === false) {
      return (
        <Sheet>
          <ReflectionEditor habit={record.habit} day={day} reflection={reflection} />
        </Sheet>
      );
    }
    if (isMissDay(record, day, context)) {
      return (
        <Sheet>
          <MissPrompt
            miss={{ habitId, day }}
            onFinished={(toast) => {
              if (toast) showToast(toast);
              closeSheet();
            }}
          />
        </Sheet>
      );
    }
  }
  return (
    <Sheet title="Nothing to answer">
      <Text color="textSecondary">That day isn’t a miss of a habit on your board.</Text>
      <Button label="Done" onPress={closeSheet} />
    </Sheet>
  );
}
