import {
  createHabitDraftSchema,
  getLatestStartDay,
  hasMarks,
  MAX_HABIT_NAME_LENGTH,
  toDayNumber,
  toIsoDate,
  type HabitDraft,
  type HabitKind,
  type HabitRecord,
} from '@habit/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useCalendarContext, useStoreState } from '../../store';
import {
  Button,
  ColorDot,
  DateRow,
  FieldError,
  ListSection,
  radius,
  Screen,
  TextField,
  UnsavedChangesGuard,
} from '../../ui';
import { ColorPicker } from './color-picker';
import { HabitActions } from './habit-actions';
import { KindPicker } from './kind-picker';
import { SchedulePicker } from './schedule-picker';
import { ScheduleWarning } from './schedule-warning';

interface HabitFormProps {
  title: string;
  initialDraft: HabitDraft;
  /** The habit being edited. Absent for a new one. */
  record?: HabitRecord;
  /** Returns false when the draft was not stored, which keeps the form open. */
  onSave: (draft: HabitDraft) => boolean;
}

export function HabitForm({ title, initialDraft, record, onSave }: HabitFormProps) {
  const router = useRouter();
  const context = useCalendarContext();
  const data = useStoreState((state) => state.data);
  const isFinishedRef = useRef(false);
  const { control, formState, handleSubmit, setValue, trigger } = useForm<HabitDraft>({
    defaultValues: initialDraft,
    mode: 'onChange',
    resolver: zodResolver(createHabitDraftSchema(data, context.today, record?.habit.id)),
  });
  const { ref: nameRef, onChange: changeName } = useController({ control, name: 'name' }).field;
  const draft = { ...initialDraft, ...useWatch({ control }) };
  const { errors, isDirty, isSubmitted } = formState;

  function updateDraft(fields: Partial<HabitDraft>) {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name as keyof HabitDraft, value, { shouldDirty: true });
    }
    if (isSubmitted) void trigger();
  }

  function changeKind(kind: HabitKind) {
    const isScheduleUnavailable = kind === 'break' && draft.scheduleType === 'weeklyCount';
    updateDraft(isScheduleUnavailable ? { kind, scheduleType: 'daily' } : { kind });
  }

  function returnToBoard() {
    isFinishedRef.current = true;
    router.dismissTo('/');
  }

  function submitForm() {
    void handleSubmit((validDraft) => {
      // Validation is asynchronous, so a double tap can submit twice.
      if (!isFinishedRef.current && onSave(validDraft)) returnToBoard();
    })();
  }

  return (
    <Screen
      title={title}
      leading="close"
      footer={<Button label="Save habit" onPress={submitForm} />}
    >
      <TextField
        ref={nameRef}
        value={draft.name}
        // The field wraps a long name, so it also accepts pasted line breaks.
        onChangeText={(text) => changeName(text.replace(/[\r\n]+/g, ' '))}
        label="Name"
        placeholder="Name your habit"
        variant="title"
        background="surface"
        autoFocus={record === undefined}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        characterLimit={MAX_HABIT_NAME_LENGTH}
        leading={<ColorDot color={draft.color} size={14} />}
        containerStyle={styles.nameField}
        error={errors.name?.message}
      />
      <KindPicker
        value={draft.kind}
        color={draft.color}
        isLocked={record !== undefined && hasMarks(record.marks)}
        onChange={changeKind}
      />
      <ColorPicker value={draft.color} onChange={(color) => updateDraft({ color })} />
      <SchedulePicker
        value={draft}
        weekStart={context.weekStart}
        error={errors.weekdays?.message}
        onChange={updateDraft}
      />
      {record && <ScheduleWarning record={record} draft={draft} context={context} />}
      <ListSection>
        <DateRow
          label="Starts"
          value={toDayNumber(draft.createdAt)}
          maxDay={getLatestStartDay(record, context.today)}
          context={context}
          onChange={(day) => updateDraft({ createdAt: toIsoDate(day) })}
        />
      </ListSection>
      <FieldError message={errors.createdAt?.message} />
      {record && <HabitActions record={record} onFinished={returnToBoard} />}
      <UnsavedChangesGuard hasChanges={isDirty} canLeave={() => isFinishedRef.current} />
    </Screen>
  );
}

const styles = StyleSheet.create({ nameField: { minHeight: 58, borderRadius: radius.card } });
