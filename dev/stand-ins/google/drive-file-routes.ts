import type { FastifyInstance } from 'fastify';
import type { UrlEncodedFields } from '../provider-server';
import { parseDriveQuery } from './drive-query';
import { describeFile, sendDriveError } from './drive-responses';
import type { DriveFile, GoogleAccount } from './google-account';

const DEFAULT_PAGE_SIZE = 100;

function createFileComparator(orderBy = 'createdTime') {
  const [key, direction] = orderBy.split(' ');
  const field = key === 'modifiedTime' ? 'modifiedTime' : 'createdTime';
  const sign = direction === 'desc' ? -1 : 1;
  return (left: DriveFile, right: DriveFile) => sign * (left[field] - right[field]);
}

/** Registers files.list, files.get and the metadata-only files.create. */
export function registerDriveFileRoutes(api: FastifyInstance, account: GoogleAccount): void {
  api.get<{ Querystring: UrlEncodedFields }>('/drive/v3/files', ({ query }, reply) => {
    const isMatch = parseDriveQuery(query.q ?? '', account);
    if (isMatch === null) return sendDriveError(reply, 400, 'invalid');
    const matches = [...account.files.values()]
      .filter(isMatch)
      .sort(createFileComparator(query.orderBy));

    const startIndex = Number(query.pageToken ?? 0);
    const endIndex =
      startIndex + Math.min(Number(query.pageSize ?? DEFAULT_PAGE_SIZE), account.maxPageSize);
    const fileFields = /files\((.*)\)/.exec(query.fields ?? '')?.[1];
    const isTokenRequested = query.fields?.includes('nextPageToken') ?? true;
    return {
      files: matches
        .slice(startIndex, endIndex)
        .map((file) => describeFile(reply, file, fileFields)),
      ...(isTokenRequested && endIndex < matches.length && { nextPageToken: String(endIndex) }),
    };
  });

  api.get<{ Params: { id: string }; Querystring: UrlEncodedFields }>(
    '/drive/v3/files/:id',
    ({ params, query }, reply) => {
      const file = account.files.get(params.id);
      if (file === undefined) return sendDriveError(reply, 404, 'notFound');
      if (query.alt === 'media') return reply.type(file.mimeType).send(file.content);
      return describeFile(reply, file, query.fields);
    },
  );

  api.post<{ Body: { name: string; mimeType: string }; Querystring: UrlEncodedFields }>(
    '/drive/v3/files',
    ({ body: { name, mimeType }, query }, reply) =>
      describeFile(reply, account.addFile({ name, mimeType }), query.fields),
  );
}
