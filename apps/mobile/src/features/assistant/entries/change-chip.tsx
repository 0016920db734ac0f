import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { AccessibilityInfo } from 'react-native';
import { useCalendarContext } from '../../../store';
import { CellGlyph, useTheme, useToast } from '../../../ui';
import { useConversation } from '../conversation-provider';
import type { ChangeEntry } from '../conversation/conversation-entry';
import { formatChange } from './format-change';
import { PILL_ICON_SIZE, ReceiptPill } from './receipt-pill';

const SUPERSEDED_MESSAGES = {
  marks: 'That has changed since, so it stays as it is now.',
  habit: 'That habit has changed since. To delete it, open it and choose Edit.',
};

function ChangeIcon({ entry: { change, isUndone } }: { entry: ChangeEntry }) {
  const { colors, getHabitColor } = useTheme();
  const { color } = change.habit;
  if (isUndone) return <Undo2 size={PILL_ICON_SIZE} color={colors.textSecondary} />;
  if (change.type === 'habit')
    return <CirclePlus size={PILL_ICON_SIZE} color={getHabitColor(color)} />;
  return <CellGlyph state={change.state} color={color} size={PILL_ICON_SIZE} />;
}

/** Confirms a committed change and offers to undo it. */
export function ChangeChip({ entry }: { entry: ChangeEntry }) {
  const { change, isUndone } = entry;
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

  return (
    <ReceiptPill
      icon={<ChangeIcon entry={entry} />}
      label={formatChange(change, context)}
      backgroundColor={isUndone ? colors.fill : getHabitTint(change.habit.color)}
      action={{ label: 'Undo', onPress: undoChange }}
      isUndone={isUndone}
    />
  );
}
