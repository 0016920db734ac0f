import { randomUUID } from 'node:crypto';
import type { WrittenFile } from '@habit/core';
import * as z from 'zod';
import { parseProviderBody, readJsonBody } from '../provider-http';
import { JSON_CONTENT_TYPE, type DriveRequest } from './drive-request';

const UPLOAD_PATH = '/upload/drive/v3/files';
const MAX_MULTIPART_BYTES = 5_000_000;
const RESPONSE_FIELDS = 'md5Checksum,webViewLink';

const uploadedFileSchema = z.object({ md5Checksum: z.string(), webViewLink: z.string() });

/** An existing file to update, or the directory in which to create one. */
type UploadDestination = { fileId: string } | { directoryId: string };

interface Upload {
  method: 'POST' | 'PATCH';
  path: string;
  metadata: object;
  mimeType: string;
  content: string;
}

function uploadMultipart(request: DriveRequest, upload: Upload): Promise<Response> {
  const boundary = randomUUID();
  return request(upload.path, {
    method: upload.method,
    query: { uploadType: 'multipart', fields: RESPONSE_FIELDS },
    headers: { 'content-type': `multipart/related; boundary=${boundary}` },
    body: [
      `--${boundary}`,
      `Content-Type: ${JSON_CONTENT_TYPE}`,
      '',
      JSON.stringify(upload.metadata),
      `--${boundary}`,
      `Content-Type: ${upload.mimeType}`,
      '',
      upload.content,
      `--${boundary}--`,
    ].join('\r\n'),
  });
}

async function uploadResumable(request: DriveRequest, upload: Upload): Promise<Response> {
  const session = await request(upload.path, {
    method: upload.method,
    query: { uploadType: 'resumable', fields: RESPONSE_FIELDS },
    headers: { 'content-type': JSON_CONTENT_TYPE, 'x-upload-content-type': upload.mimeType },
    body: JSON.stringify(upload.metadata),
  });
  // The host of the session URL is ignored, so that content reaches only the configured one.
  const sessionUrl = new URL(parseProviderBody(z.url(), session.headers.get('location')));
  return request(sessionUrl.pathname, {
    method: 'PUT',
    query: Object.fromEntries(sessionUrl.searchParams),
    headers: { 'content-type': upload.mimeType },
    body: upload.content,
  });
}

/** Drive replaces a file's content only once the whole upload has arrived. */
export async function uploadFile(
  request: DriveRequest,
  destination: UploadDestination,
  fileName: string,
  content: string,
): Promise<WrittenFile> {
  const mimeType = fileName.endsWith('.json') ? 'application/json' : 'text/markdown';
  const endpoint: Pick<Upload, 'method' | 'path' | 'metadata'> =
    'fileId' in destination
      ? { method: 'PATCH', path: `${UPLOAD_PATH}/${destination.fileId}`, metadata: {} }
      : {
          method: 'POST',
          path: UPLOAD_PATH,
          metadata: { name: fileName, mimeType, parents: [destination.directoryId] },
        };
  const upload = { ...endpoint, mimeType, content };
  const response =
    Buffer.byteLength(content) > MAX_MULTIPART_BYTES
      ? await uploadResumable(request, upload)
      : await uploadMultipart(request, upload);
  const file = parseProviderBody(uploadedFileSchema, await readJsonBody(response));
  return { version: file.md5Checksum, url: file.webViewLink };
}
