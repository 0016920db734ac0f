import { useMutation } from '@tanstack/react-query';
import { useIsOnline } from '../../services';
import { Dialog, useToast } from '../../ui';
import { hasErrorCode } from './account-errors';
import { RequestNotice } from './account-notices';
import { useAccountStore } from './account-provider';

interface DeleteAccountDialogProps {
  sessionToken: string;
  onClose: () => void;
}

export function DeleteAccountDialog({ sessionToken, onClose }: DeleteAccountDialogProps) {
  const store = useAccountStore();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const deletion = useMutation({
    mutationFn: () => store.deleteAccount(sessionToken),
    onSuccess: () => showToast({ message: 'Account deleted. Your habits are still here.' }),
    onError(error) {
      if (!hasErrorCode(error, 'invalid_session')) return;
      showToast({ tone: 'error', message: 'Sign in again to delete your account.' });
    },
  });

  return (
    <Dialog
      title="Delete your account?"
      message="This removes your email address from our server and signs you out everywhere. Your habits stay on this phone, and your backups stay where they are."
      confirmButton={{
        label: 'Delete my account',
        variant: 'danger',
        isDisabled: !isOnline,
        isLoading: deletion.isPending,
        onPress: deletion.mutate,
      }}
      // A sent request cannot be cancelled, so the dialog stays to show its result.
      onCancel={() => !deletion.isPending && onClose()}
    >
      <RequestNotice error={deletion.error} />
    </Dialog>
  );
}
