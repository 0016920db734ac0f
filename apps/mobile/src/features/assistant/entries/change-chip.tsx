import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { AccessibilityInfo } from 'react-native';
import { useCalendarContext, useRecord } from '../../../store';
import { CellGlyph, useTheme, useToast } from '../../../ui';
import { useConversation } from '../conversation-provider';
import type { ChangeEntry } from '../conversation/conversation-entry';
import type { Change } from '../tools/changes';
import { formatChange } from './format-change';
import { PILL_ICON_SIZE, ReceiptPill } from './receipt-pill';

const SUPERSEDED_MESSAGES = {
  marks: 'That has changed since, so it stays as it is now.',
  habit: 'That habit has changed since. To delete it, open it and choose Edit.',
};

function ChangeIcon({ change }: { change: Change }) {
  const { getHabitColor } = useTheme();
  const { color } = change.habit;
  if (change.type === 'habit')
    return <CirclePlus size={PILL_ICON_SIZE} color={getHabitColor(color)} />;
  return <CellGlyph state={change.state} color={color} size={PILL_ICON_SIZE} />;
}

/** Confirms a committed change, under the habit's current name and colour, and offers to undo it. */
export function ChangeChip({ entry }: { entry: ChangeEntry }) {
  const currentHabit = useRecord(entry.change.habit.id)?.habit;
  const change = { ...entry.change, habit: currentHabit ?? entry.change.habit };
  const conversation = useConversation();
  const context = useCalendarContext();
  const { colors, getHabitTint } = useTheme();
  const { showToast } = useToast();

  // The store shows its own toast for a failed save.
  function undoChange() {
    const result = conversation.undoEntry(entry.id);
    if (result === 'undone') AccessibilityInfo.announceForAccessibility('Undone');
    if (result === 'partial') showToast({ message: 'Undone, except for days changed since.' });
    if (result === 'superseded') showToast({ message: SUPERSEDED_MESSAGES[change.type] });
  }

  const isVoid = entry.isUndone || currentHabit === undefined;
  const [VoidIcon, voidReason] = entry.isUndone ? [Undo2, 'Undone'] : [Trash, 'Deleted'];
  return (
    <ReceiptPill
      icon={
        isVoid ? (
          <VoidIcon size={PILL_ICON_SIZE} color={colors.textSecondary} />
        ) : (
          <ChangeIcon change={change} />
        )
      }
      label={formatChange(change, context)}
      backgroundColor={isVoid ? colors.fill : getHabitTint(change.habit.color)}
      action={{ label: 'Undo', onPress: undoChange }}
      voidReason={isVoid ? voidReason : undefined}
    />
  );
}
