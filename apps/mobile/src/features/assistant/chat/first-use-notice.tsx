import Lock from 'lucide-react-native/icons/lock';
import { Button, Notice } from '../../../ui';

export function FirstUseNotice({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Notice
      icon={Lock}
      title="Before you start"
      message="This conversation, today’s date, your week start and each habit’s name, kind and schedule go to our server, with streaks and recent days when a reply needs them. It keeps none of it."
    >
      <Button label="Got it" variant="secondary" size="small" onPress={onDismiss} />
    </Notice>
  );
}
