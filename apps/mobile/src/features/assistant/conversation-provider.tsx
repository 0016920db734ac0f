import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../services';
import { useHabitStore } from '../../store';
import { useAccount } from '../account/use-account';
import { useWriteReport } from '../backup/use-write-report';
import { ChatSession } from './conversation/chat-session';
import { Conversation } from './conversation/conversation';
import type { ConversationEntry } from './conversation/conversation-entry';

interface ConversationScope {
  userId: string | undefined;
  conversation: Conversation;
  chatSession: ChatSession;
}

const [ConversationContext, useConversationScope] =
  createRequiredContext<ConversationScope>('ConversationContext');

/** Provides one conversation per signed-in user, so that signing out discards it. */
export function ConversationProvider({ children }: { children: ReactNode }) {
  const store = useHabitStore();
  const writeReport = useWriteReport();
  const userId = useAccount().user?.id;

  const scope = useMemo(() => {
    const conversation = new Conversation({ store, writeReport });
    return { userId, conversation, chatSession: new ChatSession(conversation) };
  }, [store, writeReport, userId]);
  useEffect(() => () => scope.chatSession.cancelExchange(), [scope]);

  return <ConversationContext value={scope}>{children}</ConversationContext>;
}

export function useConversation(): Conversation {
  return useConversationScope().conversation;
}

export function useConversationEntries(): readonly ConversationEntry[] {
  return useStore(useConversation().entries);
}

export function useChatSession(): ChatSession {
  return useConversationScope().chatSession;
}
