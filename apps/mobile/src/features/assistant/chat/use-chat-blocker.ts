import { listActiveRecords, MAX_ASSISTANT_HABIT_COUNT } from '@habit/core';
import Archive from 'lucide-react-native/icons/archive';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStoreState } from '../../../store';
import type { IconComponent } from '../../../ui';
import { EXPIRED_SESSION_DESCRIPTION, OFFLINE_TITLE } from '../assistant-errors';
import { useAssistantAvailability } from '../use-assistant-availability';

/** A reason why no message can be sent. */
export interface ChatBlocker {
  icon: IconComponent;
  title: string;
  message: string;
  offersSignIn?: boolean;
}

const BLOCKERS = {
  offline: {
    icon: WifiOff,
    title: OFFLINE_TITLE,
    message: 'Your board still works, and everything you mark is saved on this phone.',
  },
  signedOut: {
    icon: Sparkles,
    title: 'Sign in to use the assistant',
    message: 'Type or talk to mark days, add habits and hear how it’s going.',
    offersSignIn: true,
  },
  expired: { icon: LockKeyhole, ...EXPIRED_SESSION_DESCRIPTION, offersSignIn: true },
  tooManyHabits: {
    icon: Archive,
    title: 'That’s a lot of habits',
    message: `The assistant works with up to ${MAX_ASSISTANT_HABIT_COUNT}. Archive a few to use it.`,
  },
} satisfies Record<string, ChatBlocker>;

export function useChatBlocker(): ChatBlocker | 'loading' | null {
  const availability = useAssistantAvailability();
  const hasTooManyHabits = useStoreState(
    ({ data }) => listActiveRecords(data).length > MAX_ASSISTANT_HABIT_COUNT,
  );
  if (availability === 'loading') return 'loading';
  if (availability !== 'signedIn') return BLOCKERS[availability];
  return hasTooManyHabits ? BLOCKERS.tooManyHabits : null;
}
