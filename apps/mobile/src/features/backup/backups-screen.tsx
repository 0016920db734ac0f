import { Screen } from '../../ui';
import { useBackupState } from './backup-context';
import { ProviderChoice } from './link/provider-choice';
import { LinkedBackups } from './status/linked-backups';

export function BackupsScreen() {
  const location = useBackupState((state) => state.location);
  return (
    // The key resets the scroll position after linking and unlinking.
    <Screen key={location?.provider} title="Backups">
      {location === null ? <ProviderChoice /> : <LinkedBackups location={location} />}
    </Screen>
  );
}
