import type { ReactNode } from 'react';

export function ConversationProvider({ children }: { children: ReactNode }) {
  return children;
}
