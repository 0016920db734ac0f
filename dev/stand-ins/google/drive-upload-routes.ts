import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { createSecret, getOrigin, type UrlEncodedFields } from '../provider-server';
import { describeFile, sendDriveError } from './drive-responses';
import type { GoogleAccount } from './google-account';

const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;
const UPLOAD_PATH = '/upload/drive/v3/files';

const metadataSchema = z.object({
  name: z.string().default('Untitled'),
  mimeType: z.string().default('application/octet-stream'),
  parents: z.array(z.string()).optional(),
});

interface UploadRoute {
  Params: { id?: string };
  Querystring: UrlEncodedFields;
  Body: Buffer;
}

interface Upload {
  /** Undefined for a new file. */
  fileId: string | undefined;
  metadataJson: string;
  fields: string | undefined;
}

/** Returns the bodies of a multipart/related request's parts, as Latin-1 so that bytes survive. */
function splitMultipartBody({ headers, body }: FastifyRequest<UploadRoute>): string[] {
  const boundary = /^multipart\/related; ?boundary=(.+)$/.exec(headers['content-type'] ?? '')?.[1];
  if (boundary === undefined) return [];
  return `\r\n${body.toString('latin1')}`
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
}

/** Registers multipart and resumable uploads, for files.create and files.update. */
export function registerDriveUploadRoutes(api: FastifyInstance, account: GoogleAccount): void {
  const resumableUploads = new Map<string, Upload>();

  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  function completeUpload(reply: FastifyReply, upload: Upload, content: Buffer) {
    const { name, mimeType, parents } = metadataSchema.parse(JSON.parse(upload.metadataJson));
    if (!account.hasStorageFor(content.length)) {
      return sendDriveError(reply, 403, 'storageQuotaExceeded');
    }
    if (upload.fileId === undefined) {
      const parentId = parents?.[0] ?? 'root';
      if (parentId !== 'root' && !account.files.has(parentId)) {
        return sendDriveError(reply, 404, 'notFound');
      }
      const createdFile = account.addFile({ name, mimeType, parentId, content });
      return describeFile(reply, createdFile, upload.fields);
    }
    const file = account.files.get(upload.fileId);
    if (file === undefined) return sendDriveError(reply, 404, 'notFound');
    if (parents !== undefined) return sendDriveError(reply, 403, 'fieldNotWritable');
    return describeFile(reply, account.updateFile(file, content), upload.fields);
  }

  function startUpload(request: FastifyRequest<UploadRoute>, reply: FastifyReply) {
    const destination = { fileId: request.params.id, fields: request.query.fields };
    if (request.query.uploadType === 'resumable') {
      const uploadId = createSecret('');
      resumableUploads.set(uploadId, { ...destination, metadataJson: request.body.toString() });
      const sessionUrl = `${getOrigin(request)}${UPLOAD_PATH}?uploadType=resumable&upload_id=${uploadId}`;
      return reply.header('location', sessionUrl).send();
    }
    const [metadataPart, mediaPart] = splitMultipartBody(request);
    if (metadataPart === undefined || mediaPart === undefined) {
      return sendDriveError(reply, 400, 'badContent');
    }
    if (mediaPart.length > MAX_MULTIPART_BYTES) return sendDriveError(reply, 413, 'uploadTooLarge');
    const metadataJson = Buffer.from(metadataPart, 'latin1').toString();
    const content = Buffer.from(mediaPart, 'latin1');
    return completeUpload(reply, { ...destination, metadataJson }, content);
  }

  api.post<UploadRoute>(UPLOAD_PATH, startUpload);
  api.patch<UploadRoute>(`${UPLOAD_PATH}/:id`, startUpload);
  api.put<UploadRoute>(UPLOAD_PATH, ({ query, body }, reply) => {
    const upload = resumableUploads.get(query.upload_id ?? '');
    if (upload === undefined) return sendDriveError(reply, 404, 'notFound');
    resumableUploads.delete(query.upload_id ?? '');
    return completeUpload(reply, upload, body);
  });
}
