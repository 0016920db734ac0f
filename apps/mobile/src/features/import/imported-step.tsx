import { formatCount, type HabitPlan } from '@habit/core';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useHabitStore, useStoreState } from '../../store';
import { Button, Dialog, Screen, useToast } from '../../ui';
import { ImportedHabitCard } from './imported-habit-card';
import { StepHeading } from './step-heading';
import { StepList } from './step-list';

interface ImportedStepProps {
  habitPlans: readonly HabitPlan[];
  onUndone: () => void;
}

function describeImport(habitPlans: readonly HabitPlan[]): string {
  const habits = formatCount(habitPlans.length, 'habit');
  const markCount = habitPlans.reduce((total, plan) => total + plan.addedMarkCount, 0);
  return markCount === 0
    ? `${habits} imported.`
    : `${formatCount(markCount, 'day')} imported for ${habits}.`;
}

export function ImportedStep({ habitPlans, onUndone }: ImportedStepProps) {
  const router = useRouter();
  const store = useHabitStore();
  const { showToast } = useToast();
  const canUndo = useStoreState(({ undoCopy }) => undoCopy?.reason === 'import');
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);

  function undoImport() {
    setIsConfirmingUndo(false);
    // A second call would redo the import.
    if (store.getState().undoCopy?.reason !== 'import' || !store.undoReplacement()) return;
    showToast({ message: 'Import undone' });
    onUndone();
  }

  const footer = (
    <>
      <Button label="Go to your board" onPress={() => router.dismissTo('/')} />
      {canUndo && (
        <Button label="Undo import" variant="plain" onPress={() => setIsConfirmingUndo(true)} />
      )}
    </>
  );

  return (
    <Screen title="Import" isScrollable={false} footer={footer}>
      <StepList
        data={habitPlans}
        keyExtractor={({ record }) => record.habit.id}
        ListHeaderComponent={
          <StepHeading title="Your history is here" message={describeImport(habitPlans)} />
        }
        renderItem={({ item }) => <ImportedHabitCard habitId={item.record.habit.id} />}
      />
      {isConfirmingUndo && (
        <Dialog
          title="Undo this import?"
          message="Your habits go back to how they were just before it."
          confirmButton={{ label: 'Undo', onPress: undoImport }}
          cancelLabel="Keep it"
          onCancel={() => setIsConfirmingUndo(false)}
        />
      )}
    </Screen>
  );
}
