import { useRouter } from 'expo-router';
import { Button, EmptyState, Notice } from '../../../ui';
import type { ChatBlocker } from './use-chat-blocker';

interface BlockerViewProps {
  blocker: ChatBlocker;
  /** True below a transcript, which stays readable. */
  isInline: boolean;
}

export function BlockerView({ blocker: { offersSignIn, ...content }, isInline }: BlockerViewProps) {
  const router = useRouter();
  const Container = isInline ? Notice : EmptyState;
  return (
    <Container {...content}>
      {offersSignIn && (
        <Button
          label="Sign in"
          size={isInline ? 'small' : 'regular'}
          onPress={() => router.navigate('/sign-in')}
        />
      )}
    </Container>
  );
}
