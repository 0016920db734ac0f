import type { BackupProvider, ProviderTokens } from '@habit/core';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useServices } from '../../../services';
import { useToast } from '../../../ui';
import { useBackupController } from '../backup-context';
import { describeFailure } from '../backup-failure';
import { PROVIDER_NAMES } from '../backup-labels';
import { authorizeDrive } from './authorize-drive';

/** Returns a function that stores new tokens, and resolves with true if they renew the link. */
export function useSaveTokens() {
  const controller = useBackupController();
  const { showToast } = useToast();

  return async (provider: BackupProvider, tokens: ProviderTokens): Promise<boolean> => {
    await controller.sessions[provider].saveTokens(tokens);
    const { location } = controller.state.getState();
    if (location?.provider !== provider) return false;
    await controller.link(location);
    showToast({ message: `${PROVIDER_NAMES[provider]} is linked again` });
    return true;
  };
}

/** Starts a first link or a relink. GitHub's has a screen; Drive's runs in the browser. */
export function useAuthorization() {
  const services = useServices();
  const router = useRouter();
  const { api } = useBackupController();
  const saveTokens = useSaveTokens();

  const driveAuthorization = useMutation({
    async mutationFn() {
      const tokens = await authorizeDrive(api, services);
      if (tokens === null) return;
      const isRelink = await saveTokens('drive', tokens);
      if (!isRelink) router.navigate('/backups/directory');
    },
  });
  const { error } = driveAuthorization;

  return {
    isPending: driveAuthorization.isPending,
    failure: error === null ? null : describeFailure(error, 'drive'),
    startAuthorization(provider: BackupProvider): void {
      driveAuthorization.reset();
      if (provider === 'github') router.navigate('/backups/github');
      else driveAuthorization.mutate();
    },
  };
}
