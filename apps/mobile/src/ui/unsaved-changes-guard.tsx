import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Dialog } from './dialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Read when the route is about to close, so a save can leave in the same event. */
  canLeave: () => boolean;
}

/** Asks before a button, a swipe or Android's back action closes a route with unsaved changes. */
export function UnsavedChangesGuard({ hasChanges, canLeave }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (canLeave()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (blockedAction === null) return null;
  return (
    <Dialog
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmButton={{
        label: 'Discard',
        variant: 'danger',
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
