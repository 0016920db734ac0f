import { useState } from 'react';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { Button, Sheet, Text, useGoBack, useToast } from '../../ui';
import { ButtonStack } from './button-stack';
import { DataComparison } from './data-summary-tile';
import { UNDO_LABELS } from './undo-labels';
import { UNDONE_MESSAGE } from './use-undo-toast';

function DiscardConfirmation({ message, onCancel }: { message: string; onCancel: () => void }) {
  const store = useHabitStore();
  const { showToast } = useToast();
  const goBack = useGoBack();

  function discardCopy() {
    if (store.getState().undoCopy === null || !store.discardUndoCopy()) return;
    showToast({ message: 'Spare copy discarded' });
    goBack();
  }

  return (
    <Sheet title="Discard the spare copy?">
      <Text color="textSecondary">{message} What’s on your board now stays as it is.</Text>
      <ButtonStack>
        {/* This position held the button that opened the confirmation, so a double tap cancels. */}
        <Button label="Keep it" onPress={onCancel} />
        <Button variant="dangerSecondary" label="Discard" onPress={discardCopy} />
      </ButtonStack>
    </Sheet>
  );
}

export function UndoSheet() {
  const store = useHabitStore();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const goBack = useGoBack();
  // Read once, so that the sheet keeps its content while it slides away after a change.
  const [{ undoCopy }] = useState(() => store.getState());
  const [undoData] = useState(() => store.readUndoData());
  const [isDiscarding, setIsDiscarding] = useState(false);

  function undoReplacement() {
    // A second tap would swap the data back.
    const isSwapped = store.getState().undoCopy?.generation !== undoCopy?.generation;
    if (isSwapped || !store.undoReplacement()) return;
    haptics.play('success');
    showToast({ message: UNDONE_MESSAGE });
    goBack();
  }

  if (undoCopy === null) {
    return (
      <Sheet title="Nothing to undo">
        <Button variant="secondary" label="Close" onPress={goBack} />
      </Sheet>
    );
  }
  if (undoData === null) {
    return (
      <DiscardConfirmation message="It’s damaged and can’t be brought back." onCancel={goBack} />
    );
  }
  const { action, title, event } = UNDO_LABELS[undoCopy.reason];
  if (isDiscarding) {
    return (
      <DiscardConfirmation
        message={`Your data from before ${event} will be gone for good.`}
        onCancel={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <Sheet title={title}>
      <DataComparison label="In the spare copy" data={undoData} />
      <Text color="textSecondary">
        This brings back your habits, marks, notes and settings from before {event}. What is here
        now becomes the spare copy, so you can switch again.
      </Text>
      <ButtonStack>
        <Button label={action} onPress={undoReplacement} />
        <Button
          variant="dangerSecondary"
          label="Discard spare copy"
          onPress={() => setIsDiscarding(true)}
        />
        <Button variant="plain" label="Cancel" onPress={goBack} />
      </ButtonStack>
    </Sheet>
  );
}
