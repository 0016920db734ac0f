import type { GithubRepository } from '@habit/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useServices } from '../../../services';
import { Button, EmptyState, ListRow, ListSection, Screen, useTheme } from '../../../ui';
import { useBackupController, useBackupState } from '../backup-context';
import { describeFailure } from '../backup-failure';
import { formatRepository } from '../backup-labels';
import { FailureNotice } from '../failure-notice';
import { useOpenUrl } from './use-open-url';
import { WaitingLabel } from './waiting-label';

function useRepositoryPages() {
  const { lifecycle } = useServices();
  const { api, sessions } = useBackupController();
  const query = useInfiniteQuery({
    queryKey: ['backup', 'repositories'],
    queryFn: ({ pageParam }) =>
      sessions.github.callWithAccessToken((token) => api.listRepositories(token, pageParam)),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
  });
  const { refetch } = query;

  // The user grants access to a repository in the browser, and then returns.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (isForeground) void refetch();
      }),
    [lifecycle, refetch],
  );
  return query;
}

export function RepositoryScreen() {
  const router = useRouter();
  const openUrl = useOpenUrl();
  const { colors } = useTheme();
  const linkedName = useBackupState(({ location }) =>
    location?.provider === 'github' ? formatRepository(location.repository) : null,
  );
  const query = useRepositoryPages();
  const repositories = query.data?.pages.flatMap((page) => page.repositories) ?? [];
  const installationUrl = query.data?.pages[0]?.installationUrl;
  const failure = query.isError ? describeFailure(query.error, 'github') : null;
  const isEmpty = query.isSuccess && repositories.length === 0 && !query.hasNextPage;

  function renderRepository(repository: GithubRepository) {
    const fullName = formatRepository(repository);
    const isLinked = fullName === linkedName;
    return (
      <ListRow
        key={fullName}
        label={fullName}
        icon={Lock}
        description={isLinked ? 'In use' : undefined}
        accessory={isLinked ? <Check size={20} color={colors.text} /> : undefined}
        onPress={() => router.navigate({ pathname: '/backups/directory', params: repository })}
      />
    );
  }

  return (
    <Screen
      title="Choose a repository"
      footer={
        installationUrl !== undefined && (
          <Button
            label="Add a repository on GitHub"
            icon={ExternalLink}
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={() => openUrl(installationUrl)}
          />
        )
      }
    >
      {query.isPending && <WaitingLabel label="Finding your repositories…" />}
      {isEmpty && (
        <EmptyState
          icon={Lock}
          title="No private repositories yet"
          message="Create one on GitHub and give the app access to it. It will then appear here."
        >
          <Button
            label="Check again"
            variant="secondary"
            size="small"
            isLoading={query.isRefetching}
            onPress={() => void query.refetch()}
          />
        </EmptyState>
      )}
      {repositories.length > 0 && (
        <ListSection footer="Only private repositories that you’ve shared with the app are listed.">
          {repositories.map(renderRepository)}
        </ListSection>
      )}
      {failure && (
        <FailureNotice
          failure={failure}
          action={
            failure.remedy === 'relink'
              ? { label: 'Link again', onPress: () => router.replace('/backups/github') }
              : { label: 'Try again', onPress: () => void query.refetch() }
          }
        />
      )}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
