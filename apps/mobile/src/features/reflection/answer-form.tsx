import {
  MAX_NOTE_LENGTH,
  REFLECTION_TAGS,
  reflectionAnswerSchema,
  type Miss,
  type ReflectionAnswer,
  type ReflectionTag,
} from '@habit/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { Button, Chip, FieldError, spacing, Text, TextField, type ButtonProps } from '../../ui';
import { createAnswerInput, EMPTY_ANSWER } from './reflection-inputs';
import { TAG_APPEARANCES } from './reflection-tags';
import { useAnswerDraft } from './use-answer-draft';

interface AnswerFormProps {
  miss: Miss;
  savedAnswer?: ReflectionAnswer;
  /** Shown beside Save. */
  secondaryButton: ButtonProps;
  onSaved: () => void;
}

/** The reasons and the note of one reflection. */
export function AnswerForm({ miss, savedAnswer, secondaryButton, onSaved }: AnswerFormProps) {
  const store = useHabitStore();
  const { haptics } = useServices();
  const draft = useAnswerDraft(miss);
  const [restoredAnswer] = useState(() => draft.read());
  const { control, formState, handleSubmit, setValue, trigger } = useForm<ReflectionAnswer>({
    defaultValues: restoredAnswer ?? savedAnswer ?? EMPTY_ANSWER,
    resolver: zodResolver(reflectionAnswerSchema),
  });
  const [tags, note] = useWatch({ control, name: ['tags', 'note'] });
  const { errors, isSubmitted } = formState;

  function changeAnswer(answer: ReflectionAnswer) {
    setValue('tags', answer.tags);
    setValue('note', answer.note);
    draft.write(answer);
    if (isSubmitted) void trigger();
  }

  function toggleTag(toggledTag: ReflectionTag) {
    haptics.play('selection');
    const isSelected = (tag: ReflectionTag) => tags.includes(tag) !== (tag === toggledTag);
    changeAnswer({ tags: REFLECTION_TAGS.filter(isSelected), note });
  }

  function saveAnswer(answer: ReflectionAnswer) {
    if (!store.saveReflections([createAnswerInput(miss, answer)])) return;
    draft.clear();
    haptics.play('success');
    onSaved();
  }

  return (
    <>
      {restoredAnswer !== null && (
        <Text variant="footnote" color="textSecondary">
          We kept your draft. It isn’t saved yet.
        </Text>
      )}
      <View style={styles.tagField}>
        <View role="group" aria-label="Reasons" style={styles.row}>
          {REFLECTION_TAGS.map((tag) => (
            <Chip
              key={tag}
              {...TAG_APPEARANCES[tag]}
              isSelected={tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </View>
        <FieldError message={errors.tags?.message} />
      </View>
      <TextField
        label="Note"
        placeholder="Add a note (optional)"
        value={note}
        onChangeText={(text) => changeAnswer({ tags, note: text })}
        characterLimit={MAX_NOTE_LENGTH}
        error={errors.note?.message}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <View style={styles.row}>
        <Button variant="secondary" style={styles.secondaryButton} {...secondaryButton} />
        <Button
          label="Save"
          style={styles.saveButton}
          onPress={() => void handleSubmit(saveAnswer)()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tagField: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4 },
});
