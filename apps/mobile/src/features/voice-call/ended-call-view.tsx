import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Screen, spacing, useAnnouncement } from '../../ui';
import { useChatSession } from '../assistant/conversation-provider';
import type { ConversationEntry } from '../assistant/conversation/conversation-entry';
import { CALL_ENDINGS } from './call-endings';
import type { CallEndReason } from './call-state';
import { CallTranscript } from './call-transcript';
import { RemedyButtons } from './remedy-buttons';

interface EndedCallViewProps {
  reason: CallEndReason;
  entries: readonly ConversationEntry[];
  onCallAgain: () => void;
}

/** Says why the call ended, above its last exchange, which shows how far that exchange got. */
export function EndedCallView({ reason, entries, onCallAgain }: EndedCallViewProps) {
  const { remedy, ...explanation } = CALL_ENDINGS[reason];
  const lastUtteranceIndex = entries.map(({ type }) => type).lastIndexOf('user');
  // A tool call, such as writing a report, can outlast the call.
  const isAwaitingReply = useStore(useChatSession().state, (state) => state.isAwaitingReply);
  useAnnouncement(explanation.title);

  return (
    <Screen title="Assistant" leading="close">
      <EmptyState {...explanation} />
      {lastUtteranceIndex >= 0 && (
        <View style={styles.transcript}>
          <CallTranscript
            entries={entries.slice(lastUtteranceIndex)}
            isExchangeOver={!isAwaitingReply}
          />
        </View>
      )}
      <RemedyButtons remedy={remedy} onCallAgain={onCallAgain} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});
