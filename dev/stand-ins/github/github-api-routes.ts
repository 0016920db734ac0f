import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { getBearerToken, getOrigin } from '../provider-server';
import { getBlobSha, type GithubAccount, type Repository } from './github-account';

const MAX_INLINE_BYTES = 1024 * 1024;
const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

interface PageQuery {
  page?: string;
  per_page?: string;
}

interface RepositoryParams {
  owner: string;
  name: string;
}

type ContentParams = RepositoryParams & { '*': string };

function sendError(reply: FastifyReply, status: number, message: string): FastifyReply {
  return reply.code(status).send({ message, status: String(status) });
}

function getPage<Item>(items: Item[], query: PageQuery): Item[] {
  const pageSize = Math.min(Number(query.per_page ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const startIndex = (Number(query.page ?? 1) - 1) * pageSize;
  return items.slice(startIndex, startIndex + pageSize);
}

function describeRepository({ owner, name, isPrivate, isArchived, canPush }: Repository) {
  return {
    name,
    full_name: `${owner}/${name}`,
    owner: { login: owner },
    private: isPrivate,
    archived: isArchived,
    permissions: { admin: false, push: canPush, pull: true },
  };
}

function describeFile(request: FastifyRequest<{ Params: ContentParams }>, content: Buffer) {
  const { owner, name, '*': path } = request.params;
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return {
    type: 'file',
    path,
    sha: getBlobSha(content),
    size: content.length,
    html_url: `${getOrigin(request)}/${owner}/${name}/blob/main/${encodedPath}`,
  };
}

function listDescendantPaths(repository: Repository, path: string): string[] {
  return [...repository.files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
}

/** Registers what api.github.com serves to a GitHub App's user token. */
export function registerGithubApiRoutes(api: FastifyInstance, account: GithubAccount): void {
  const findRepository = ({ owner, name }: RepositoryParams) =>
    account.repositories.get(`${owner}/${name}`);
  // Each owner has one installation, whose id is the owner's index here plus 1.
  const listOwners = () => [
    ...new Set([...account.repositories.values()].map(({ owner }) => owner)),
  ];

  api.addHook('preHandler', async (request, reply) => {
    if (request.headers['user-agent'] === undefined) {
      await sendError(reply, 403, 'Request forbidden by administrative rules.');
    } else if (!account.accessTokens.has(getBearerToken(request))) {
      await sendError(reply, 401, 'Bad credentials');
    }
  });

  api.get<{ Querystring: PageQuery }>('/user/installations', ({ query }) => {
    const installations = listOwners().map((login, index) => ({
      id: index + 1,
      account: { login },
      suspended_at: null,
    }));
    return { total_count: installations.length, installations: getPage(installations, query) };
  });

  api.get<{ Params: { id: string }; Querystring: PageQuery }>(
    '/user/installations/:id/repositories',
    ({ params, query }) => {
      const installationOwner = listOwners()[Number(params.id) - 1];
      const repositories = [...account.repositories.values()]
        .filter(({ owner }) => owner === installationOwner)
        .map(describeRepository);
      return { total_count: repositories.length, repositories: getPage(repositories, query) };
    },
  );

  api.get<{ Params: RepositoryParams }>('/repos/:owner/:name', ({ params }, reply) => {
    const repository = findRepository(params);
    if (repository === undefined) return sendError(reply, 404, 'Not Found');
    return describeRepository(repository);
  });

  api.get<{ Params: ContentParams }>('/repos/:owner/:name/contents/*', (request, reply) => {
    const repository = findRepository(request.params);
    if (repository === undefined) return sendError(reply, 404, 'Not Found');
    if (repository.files.size === 0) return sendError(reply, 404, 'This repository is empty.');
    const path = request.params['*'];
    const mediaType = request.headers.accept ?? '';

    const content = repository.files.get(path);
    if (content === undefined) {
      const entries = listDescendantPaths(repository, path).map((entry) => ({ path: entry }));
      if (entries.length === 0) return sendError(reply, 404, 'Not Found');
      return mediaType.includes('.object') ? { type: 'dir', sha: '0', size: 0, entries } : entries;
    }
    if (mediaType.includes('.raw')) return reply.type(`${mediaType}; charset=utf-8`).send(content);
    if (content.length <= MAX_INLINE_BYTES) {
      const wrappedBase64 = content.toString('base64').replace(/.{1,60}/g, '$&\n');
      return { ...describeFile(request, content), encoding: 'base64', content: wrappedBase64 };
    }
    if (!mediaType.includes('.object')) return sendError(reply, 403, 'The blob is too large.');
    return { ...describeFile(request, content), encoding: 'none', content: '' };
  });

  api.put<{ Params: ContentParams; Body: { message?: string; content?: string; sha?: string } }>(
    '/repos/:owner/:name/contents/*',
    (request, reply) => {
      const { body, params } = request;
      const repository = findRepository(params);
      if (repository === undefined) return sendError(reply, 404, 'Not Found');
      if (repository.isArchived) return sendError(reply, 403, 'Repository was archived.');
      if (!repository.canPush) return sendError(reply, 403, 'Resource not accessible.');
      if (body.message === undefined || body.content === undefined) {
        return sendError(reply, 422, 'Invalid request.');
      }
      const path = params['*'];
      const hasFileAsAncestor = [...repository.files.keys()].some((filePath) =>
        path.startsWith(`${filePath}/`),
      );
      if (hasFileAsAncestor || listDescendantPaths(repository, path).length > 0) {
        return sendError(reply, 422, 'Invalid path.');
      }
      const previousContent = repository.files.get(path);
      if (previousContent !== undefined && body.sha !== getBlobSha(previousContent)) {
        return body.sha === undefined
          ? sendError(reply, 422, 'Invalid request. "sha" wasn\'t supplied.')
          : sendError(reply, 409, `${path} does not match ${body.sha}`);
      }
      const content = Buffer.from(body.content, 'base64');
      repository.files.set(path, content);
      return reply
        .code(previousContent === undefined ? 201 : 200)
        .send({ content: describeFile(request, content), commit: { message: body.message } });
    },
  );
}
