import { Screen } from '../../ui';
import { useBackupState } from './backup-context';
import { ProviderChoice } from './link/provider-choice';
import { LinkedBackups } from './status/linked-backups';

export function BackupsScreen() {
  const location = useBackupState((state) => state.location);
  return (
    <Screen title="Backups">
      {location === null ? <ProviderChoice /> : <LinkedBackups location={location} />}
    </Screen>
  );
}
