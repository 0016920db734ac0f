import type { GithubRepository, RepositoryPage } from '@habit/core';
import * as z from 'zod';
import type { GithubConfig } from '../backup-config';
import { BackupError } from '../backup-error';
import { parseProviderBody } from '../provider-http';
import { createGithubRequest, getGithubBody, getGithubResponse } from './github-request';

/** The maximum that GitHub allows. */
const PAGE_SIZE = 100;

const repositorySchema = z.object({
  name: z.string(),
  owner: z.object({ login: z.string() }),
  private: z.boolean(),
  archived: z.boolean(),
  permissions: z.object({ push: z.boolean() }),
});
const installationListSchema = z.object({
  installations: z.array(z.object({ id: z.number(), suspended_at: z.string().nullable() })),
});
const repositoryListSchema = z.object({
  total_count: z.number(),
  repositories: z.array(repositorySchema),
});

type RepositoryDetails = z.infer<typeof repositorySchema>;

export function isWritable(repository: RepositoryDetails): boolean {
  return repository.permissions.push && !repository.archived;
}

/** Returns page number `page` of every installation of the GitHub App that the user can reach. */
export async function listRepositories(
  config: GithubConfig,
  accessToken: string,
  page: number,
): Promise<RepositoryPage> {
  const request = createGithubRequest(config.apiUrl, accessToken);
  const installationsResponse = await getGithubResponse(
    request('GET /user/installations', { per_page: PAGE_SIZE }),
  );
  const { installations } = parseProviderBody(
    installationListSchema,
    getGithubBody(installationsResponse),
  );

  const lists = [];
  // Serial, since GitHub's secondary rate limit penalises concurrent requests.
  for (const { id } of installations.filter(({ suspended_at }) => suspended_at === null)) {
    const response = await getGithubResponse(
      request('GET /user/installations/{installation_id}/repositories', {
        installation_id: id,
        per_page: PAGE_SIZE,
        page,
      }),
    );
    lists.push(parseProviderBody(repositoryListSchema, getGithubBody(response)));
  }

  return {
    repositories: lists
      .flatMap((list) => list.repositories)
      .filter((repository) => repository.private && isWritable(repository))
      .map(({ owner, name }) => ({ owner: owner.login, name })),
    nextPage: lists.some((list) => list.total_count > page * PAGE_SIZE) ? page + 1 : null,
    installationUrl: `${config.webUrl}/apps/${config.appSlug}/installations/new`,
  };
}

/** Status 404 also means no access, and a redirect means a rename or transfer. */
export function isMissingStatus(status: number): boolean {
  return [404, 301, 307].includes(status);
}

export function createRepositoryNotFoundError(): BackupError {
  return new BackupError(
    'repository_not_found',
    'body.location.repository is deleted, renamed or not shared with the GitHub App',
  );
}

export async function fetchRepository(
  request: ReturnType<typeof createGithubRequest>,
  { owner, name }: GithubRepository,
): Promise<RepositoryDetails> {
  const response = await getGithubResponse(
    request('GET /repos/{owner}/{repo}', { owner, repo: name }),
  );
  if (isMissingStatus(response.status)) throw createRepositoryNotFoundError();
  return parseProviderBody(repositorySchema, getGithubBody(response));
}
