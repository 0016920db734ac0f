import type { DeviceCode, ProviderTokens } from '@habit/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useBackupController } from '../backup-context';
import { describeFailure, type BackupFailure } from '../backup-failure';
import { waitForDeviceApproval } from './wait-for-device-approval';

type DeviceFlow =
  | { status: 'requesting' }
  | { status: 'waiting'; code: DeviceCode }
  | { status: 'failed'; failure: BackupFailure };

/** Runs GitHub's device flow while mounted. `restartFlow` requests a new code. */
export function useDeviceFlow(onApproved: (tokens: ProviderTokens) => Promise<void>) {
  const { api } = useBackupController();
  const [flow, setFlow] = useState<DeviceFlow>({ status: 'requesting' });
  const [attemptCount, setAttemptCount] = useState(1);
  const handleApproval = useEffectEvent(onApproved);

  useEffect(() => {
    const abortController = new AbortController();
    async function runFlow() {
      const code = await api.requestDeviceCode();
      setFlow({ status: 'waiting', code });
      const tokens = await waitForDeviceApproval(api, code, abortController.signal);
      if (tokens !== null) await handleApproval(tokens);
    }
    runFlow().catch((error: unknown) =>
      setFlow({ status: 'failed', failure: describeFailure(error, 'github') }),
    );
    return () => abortController.abort();
  }, [api, attemptCount]);

  function restartFlow(): void {
    setFlow({ status: 'requesting' });
    setAttemptCount((count) => count + 1);
  }

  return { flow, restartFlow };
}
