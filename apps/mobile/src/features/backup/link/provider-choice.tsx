import { BACKUP_PROVIDERS, type BackupProvider } from '@habit/core';
import { useQuery } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';
import { useIsOnline } from '../../../services';
import { EmptyState, ListRow, ListSection, Notice, useTheme } from '../../../ui';
import { useBackupController } from '../backup-context';
import { describeRequestFailure, OFFLINE_FAILURE } from '../backup-failure';
import { PROVIDER_NAMES } from '../backup-labels';
import { FailureNotice } from '../failure-notice';
import { PROVIDER_ICONS } from '../provider-icons';
import { useAuthorization } from './use-authorization';

const DESCRIPTIONS: Record<BackupProvider, string> = {
  github: 'In a private repository',
  drive: 'In a folder of its own',
};

/** What the Backups screen shows until a provider is linked. */
export function ProviderChoice() {
  const { api } = useBackupController();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const authorization = useAuthorization();
  const availability = useQuery({
    queryKey: ['backup', 'providers'],
    queryFn: api.listProviders,
    enabled: isOnline,
  });

  function renderProvider(provider: BackupProvider) {
    const rowProps = { label: PROVIDER_NAMES[provider], icon: PROVIDER_ICONS[provider] };
    if (availability.data?.providers.includes(provider) === false) {
      return <ListRow key={provider} {...rowProps} value="Unavailable" />;
    }
    const isBusy = availability.isLoading || (provider === 'drive' && authorization.isPending);
    return (
      <ListRow
        key={provider}
        {...rowProps}
        description={DESCRIPTIONS[provider]}
        accessory={isBusy ? <ActivityIndicator aria-hidden color={colors.text} /> : undefined}
        isDisabled={availability.isLoading || authorization.isPending}
        onPress={() => authorization.startAuthorization(provider)}
      />
    );
  }

  return (
    <>
      <View>
        <EmptyState
          icon={CloudUpload}
          title="Keep your record safe"
          message="Save a copy to your own storage each day, or bring one back on a new phone."
        />
      </View>
      {!isOnline && (
        <Notice
          icon={WifiOff}
          title={OFFLINE_FAILURE.title}
          message="Connect to the internet to link a backup."
        />
      )}
      {isOnline && availability.isError && (
        <FailureNotice
          failure={describeRequestFailure(availability.error)}
          action={{ label: 'Try again', onPress: () => void availability.refetch() }}
        />
      )}
      {authorization.failure && <FailureNotice failure={authorization.failure} />}
      <ListSection
        title="Link your storage"
        footer="No app account needed. Backups pass through our server, which keeps neither your data nor your access."
      >
        {BACKUP_PROVIDERS.map(renderProvider)}
      </ListSection>
    </>
  );
}
