import type { ReactNode } from 'react';

export function AccountProvider({ children }: { children: ReactNode }) {
  return children;
}
