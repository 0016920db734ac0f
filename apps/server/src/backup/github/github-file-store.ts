import type { GithubRepository, WrittenFile } from '@habit/core';
import * as z from 'zod';
import type { GithubConfig } from '../backup-config';
import { BackupError, createVersionConflictError } from '../backup-error';
import type { FileStore } from '../file-store';
import { assertTransferSize, parseProviderBody, readFileBody } from '../provider-http';
import {
  createRepositoryNotFoundError,
  fetchRepository,
  isMissingStatus,
  isWritable,
} from './github-repositories';
import { createGithubRequest, getGithubBody, getGithubResponse } from './github-request';

const CONTENTS_PATH = '/repos/{owner}/{repo}/contents/{path}';

const entrySchema = z.object({
  type: z.string(),
  sha: z.string(),
  size: z.number(),
  /** `none` for a file over 1 MB, whose `content` is empty. */
  encoding: z.string().optional(),
  content: z.string().default(''),
});
const commitSchema = z.object({ content: z.object({ sha: z.string(), html_url: z.string() }) });

export function createGithubFileStore(
  config: GithubConfig,
  accessToken: string,
  { repository, directory }: { repository: GithubRepository; directory: string },
): FileStore {
  const request = createGithubRequest(config.apiUrl, accessToken);

  function getPathParameters(fileName: string) {
    return { owner: repository.owner, repo: repository.name, path: `${directory}/${fileName}` };
  }

  async function fetchEntry(fileName: string) {
    const response = await getGithubResponse(
      request(`GET ${CONTENTS_PATH}`, {
        ...getPathParameters(fileName),
        headers: { accept: 'application/vnd.github.object+json' },
      }),
    );
    if (isMissingStatus(response.status)) {
      // A missing file, an empty repository and lost access share one status. This throws on the last.
      await fetchRepository(request, repository);
      return null;
    }
    const entry = parseProviderBody(entrySchema, getGithubBody(response));
    if (entry.type === 'file') return entry;
    throw new BackupError('path_conflict', `body.fileName is a ${entry.type}, not a file`);
  }

  async function downloadFile(fileName: string): Promise<string> {
    const response = await getGithubResponse(
      request(`GET ${CONTENTS_PATH}`, {
        ...getPathParameters(fileName),
        headers: { accept: 'application/vnd.github.raw+json' },
        request: { parseSuccessResponseBody: false },
      }),
    );
    const stream = parseProviderBody(z.instanceof(ReadableStream), getGithubBody(response));
    return readFileBody(new Response(stream));
  }

  async function assertPrivateAndWritable(): Promise<void> {
    const details = await fetchRepository(request, repository);
    if (!details.private) {
      throw new BackupError('repository_public', 'body.location.repository is public');
    }
    if (!isWritable(details)) {
      throw new BackupError('repository_read_only', 'body.location.repository is read-only');
    }
  }

  /** Resolves with null on status 409 or 422: a stale `sha`, a concurrent commit or a branch rule. */
  async function commitFile(
    fileName: string,
    content: string,
    sha: string | null,
  ): Promise<WrittenFile | null> {
    await assertPrivateAndWritable();
    const response = await getGithubResponse(
      request(`PUT ${CONTENTS_PATH}`, {
        ...getPathParameters(fileName),
        message: `${sha === null ? 'Add' : 'Update'} ${fileName}`,
        content: Buffer.from(content).toString('base64'),
        sha: sha ?? undefined,
      }),
    );
    if (response.status === 409 || response.status === 422) return null;
    if (isMissingStatus(response.status)) throw createRepositoryNotFoundError();
    const file = parseProviderBody(commitSchema, getGithubBody(response)).content;
    return { version: file.sha, url: file.html_url };
  }

  async function readVersion(fileName: string): Promise<string | null> {
    return (await fetchEntry(fileName))?.sha ?? null;
  }

  return {
    readVersion,

    async read(fileName) {
      const entry = await fetchEntry(fileName);
      if (entry === null) return null;
      assertTransferSize(entry.size);
      const content =
        entry.encoding === 'base64'
          ? Buffer.from(entry.content, 'base64').toString()
          : await downloadFile(fileName);
      return { content, version: entry.sha };
    },

    async write(fileName, content, expectedVersion) {
      const file = await commitFile(fileName, content, expectedVersion);
      if (file !== null) return file;

      // A retry with a new sha would overwrite a version that the user has not seen.
      if ((await readVersion(fileName)) !== expectedVersion) throw createVersionConflictError();
      const retriedFile = await commitFile(fileName, content, expectedVersion);
      if (retriedFile !== null) return retriedFile;
      throw new BackupError('write_rejected', 'GitHub refused the commit twice');
    },
  };
}
