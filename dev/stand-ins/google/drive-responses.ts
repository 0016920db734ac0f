import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { getOrigin } from '../provider-server';
import { FOLDER_MIME_TYPE, type DriveFile } from './google-account';

const DEFAULT_FIELDS = 'id,name,mimeType';

export function createDriveErrorBody(status: number, reason: string) {
  return { error: { code: status, message: reason, errors: [{ domain: 'global', reason }] } };
}

export function sendDriveError(reply: FastifyReply, status: number, reason: string): FastifyReply {
  return reply.code(status).send(createDriveErrorBody(status, reason));
}

/** Returns the file resource, reduced to the comma-separated `fields`. */
export function describeFile(reply: FastifyReply, file: DriveFile, fields = DEFAULT_FIELDS) {
  const resource = {
    id: file.id,
    name: file.name,
    mimeType: file.mimeType,
    webViewLink: `${getOrigin(reply.request)}/file/d/${file.id}/view`,
    ...(file.mimeType !== FOLDER_MIME_TYPE && {
      size: String(file.content.length),
      md5Checksum: createHash('md5').update(file.content).digest('hex'),
    }),
  };
  const fieldNames = fields.split(',');
  return Object.fromEntries(Object.entries(resource).filter(([name]) => fieldNames.includes(name)));
}
