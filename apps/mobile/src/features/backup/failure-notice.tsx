import { Button, Notice } from '../../ui';
import type { BackupFailure } from './backup-failure';

interface FailureNoticeProps {
  failure: BackupFailure;
  action?: { label: string; onPress: () => void };
}

export function FailureNotice({ failure, action }: FailureNoticeProps) {
  return (
    <Notice tone="error" title={failure.title} message={failure.detail}>
      {action && <Button size="small" {...action} />}
    </Notice>
  );
}
