import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Button, Notice, useAnnouncement } from '../../../ui';
import { describeAssistantError } from '../assistant-errors';
import { useAssistantService } from '../assistant-service';
import { useChatSession, useConversationEntries } from '../conversation-provider';
import { BlockerView } from './blocker-view';
import { ChatLayout } from './chat-layout';
import { ChatWelcome } from './chat-welcome';
import { Composer } from './composer';
import { EntryView } from './entry-view';
import { FirstUseNotice } from './first-use-notice';
import { Suggestions } from './suggestions';
import { TypingIndicator } from './typing-indicator';
import { useChatBlocker } from './use-chat-blocker';
import { useFirstUseNotice } from './use-first-use-notice';

export function AssistantScreen() {
  const router = useRouter();
  const service = useAssistantService();
  const chatSession = useChatSession();
  const entries = useConversationEntries();
  const isAwaitingReply = useStore(chatSession.state, (state) => state.isAwaitingReply);
  const error = useStore(chatSession.state, (state) => state.error);
  const blocker = useChatBlocker();
  const { isNoticeVisible, dismissNotice } = useFirstUseNotice();

  const isAvailable = blocker === null;
  const hasEntries = entries.length > 0;
  const lastEntry = entries.at(-1);
  const failure = error === null ? null : describeAssistantError(error);
  useAnnouncement(lastEntry?.type === 'assistant' ? lastEntry.text : null);

  function sendMessage(text: string) {
    dismissNotice();
    void chatSession.sendMessage(service, text);
  }

  function startCall() {
    dismissNotice();
    Keyboard.dismiss();
    router.navigate('/call');
  }

  return (
    <ChatLayout
      isPinnedToEnd={hasEntries}
      footer={
        <>
          {isAvailable && <Suggestions isDisabled={isAwaitingReply} onSelect={sendMessage} />}
          <Composer
            isEditable={isAvailable}
            canSend={isAvailable && !isAwaitingReply}
            onSend={sendMessage}
            onStartCall={startCall}
          />
        </>
      }
    >
      {isAvailable && isNoticeVisible && <FirstUseNotice onDismiss={dismissNotice} />}
      {isAvailable && !hasEntries && <ChatWelcome />}
      {entries.map((entry) => (
        <EntryView key={entry.id} entry={entry} />
      ))}
      {isAwaitingReply && <TypingIndicator />}
      {isAvailable && failure !== null && (
        <Notice tone="error" {...failure}>
          <Button
            label="Try again"
            size="small"
            onPress={() => void chatSession.continueExchange(service)}
          />
        </Notice>
      )}
      {blocker !== null && blocker !== 'loading' && (
        <BlockerView blocker={blocker} isInline={hasEntries} />
      )}
    </ChatLayout>
  );
}
