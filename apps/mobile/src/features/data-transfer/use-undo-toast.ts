import { useHabitStore } from '../../store';
import { useToast } from '../../ui';

export const UNDONE_MESSAGE = 'Your earlier data is back';

/** Returns a function to call after `replaceData` succeeds. It shows `message` with an Undo action. */
export function useUndoToast(): (message: string) => void {
  const store = useHabitStore();
  const { showToast } = useToast();
  const getUndoGeneration = () => store.getState().undoCopy?.generation;

  return (message) => {
    const generation = getUndoGeneration();
    function undoReplacement() {
      // Settings can swap or discard the copy while the toast is still on screen.
      if (getUndoGeneration() !== generation) return;
      if (store.undoReplacement()) showToast({ message: UNDONE_MESSAGE });
    }
    showToast({ message, action: { label: 'Undo', onPress: undoReplacement } });
  };
}
