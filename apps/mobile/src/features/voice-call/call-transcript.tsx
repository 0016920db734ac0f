import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';
import type { ConversationEntry } from '../assistant/conversation/conversation-entry';
import { ReceiptView } from '../assistant/entries/receipt-view';

interface TranscriptEntryProps {
  entry: ConversationEntry;
  /** True for the last entry once no reply or tool call can follow it. */
  isFinal: boolean;
}

const TranscriptEntry = memo(function TranscriptEntry({ entry, isFinal }: TranscriptEntryProps) {
  switch (entry.type) {
    case 'user':
      return (
        <View>
          <Text color="textSecondary" style={styles.line}>
            {entry.text}
          </Text>
          {(entry.isUnanswered || isFinal) && (
            <Text variant="caption" color="danger">
              Not answered, so nothing changed
            </Text>
          )}
        </View>
      );
    case 'assistant':
      return <Text style={styles.line}>{entry.text}</Text>;
    default:
      return <ReceiptView entry={entry} />;
  }
});

interface CallTranscriptProps {
  entries: readonly ConversationEntry[];
  isExchangeOver: boolean;
}

export function CallTranscript({ entries, isExchangeOver }: CallTranscriptProps) {
  return entries.map((entry) => (
    <TranscriptEntry
      key={entry.id}
      entry={entry}
      isFinal={isExchangeOver && entry === entries.at(-1)}
    />
  ));
}

const styles = StyleSheet.create({ line: { fontSize: 18, lineHeight: 25 } });
