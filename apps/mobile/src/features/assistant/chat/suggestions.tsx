import { listActiveRecords } from '@habit/core';
import { ScrollView, StyleSheet } from 'react-native';
import { useStoreState } from '../../../store';
import { Chip, spacing } from '../../../ui';
import { useConversationEntries } from '../conversation-provider';
import { listCurrentReplies } from '../conversation/conversation-entry';

const DEFAULT_SUGGESTIONS = ['How was my week?', 'Write a summary'];

interface SuggestionsProps {
  isDisabled: boolean;
  onSelect: (text: string) => void;
}

/** Offers the answers to the assistant's open question, or else two common requests. */
export function Suggestions({ isDisabled, onSelect }: SuggestionsProps) {
  const lastEntry = useConversationEntries().at(-1);
  const hasHabits = useStoreState(({ data }) => listActiveRecords(data).length > 0);
  const replies = useStoreState(({ data }) => listCurrentReplies(lastEntry, data));
  if (replies.length === 0 && !hasHabits) return null;

  const suggestions = replies.length > 0 ? replies : DEFAULT_SUGGESTIONS;
  return (
    <ScrollView
      // A new set of suggestions starts at scroll offset 0.
      key={suggestions.join()}
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {suggestions.map((text) => (
        <Chip key={text} label={text} isDisabled={isDisabled} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
