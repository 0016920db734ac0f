import { memo } from 'react';
import type { ConversationEntry } from '../conversation/conversation-entry';
import { ReceiptView } from '../entries/receipt-view';
import { MessageBubble } from './message-bubble';

export const EntryView = memo(function EntryView({ entry }: { entry: ConversationEntry }) {
  switch (entry.type) {
    case 'user':
      return <MessageBubble author="user" text={entry.text} isUnanswered={entry.isUnanswered} />;
    case 'assistant':
      return <MessageBubble author="assistant" text={entry.text} />;
    default:
      return <ReceiptView entry={entry} />;
  }
});
