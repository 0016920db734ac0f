import { useMutation } from '@tanstack/react-query';
import { useServices, type SharedFile } from '../../services';
import { Notice } from '../../ui';

/** Opens the share sheet. `shareFile` takes a factory, so a failure to serialize is reported too. */
export function useFileSharing() {
  const { files } = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (createFile: () => SharedFile) => files.shareFile(createFile()),
  });
  return { shareFile: mutate, isPending, isError };
}

export function SharingErrorNotice() {
  return (
    <Notice
      tone="error"
      title="The file couldn’t be shared"
      message="Check that your phone has some free space, then try again."
    />
  );
}
