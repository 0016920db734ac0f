import * as z from 'zod';
import type { DriveConfig } from '../backup-config';
import { createVersionConflictError } from '../backup-error';
import type { FileStore } from '../file-store';
import {
  assertTransferSize,
  parseProviderBody,
  readFileBody,
  readJsonBody,
} from '../provider-http';
import { createDriveRequest, JSON_CONTENT_TYPE } from './drive-request';
import { FILES_PATH, findDirectoryId, findFile, FOLDER_MIME_TYPE } from './drive-search';
import { uploadFile } from './drive-upload';

const createdDirectorySchema = z.object({ id: z.string() });

export function createDriveFileStore(
  config: DriveConfig,
  accessToken: string,
  { directory }: { directory: string },
): FileStore {
  const request = createDriveRequest(config, accessToken);

  async function locateFile(fileName: string) {
    const directoryId = await findDirectoryId(request, directory);
    const file = directoryId === null ? null : await findFile(request, directoryId, fileName);
    return { directoryId, file };
  }

  async function createDirectory(): Promise<string> {
    const response = await request(FILES_PATH, {
      method: 'POST',
      query: { fields: 'id' },
      headers: { 'content-type': JSON_CONTENT_TYPE },
      body: JSON.stringify({ name: directory, mimeType: FOLDER_MIME_TYPE }),
    });
    return parseProviderBody(createdDirectorySchema, await readJsonBody(response)).id;
  }

  return {
    async readVersion(fileName) {
      const { file } = await locateFile(fileName);
      return file?.md5Checksum ?? null;
    },

    async read(fileName) {
      const { file } = await locateFile(fileName);
      if (file === null) return null;
      assertTransferSize(file.size);
      const response = await request(`${FILES_PATH}/${file.id}`, { query: { alt: 'media' } });
      return { content: await readFileBody(response), version: file.md5Checksum };
    },

    // Drive has no write precondition, so the version is compared just before the upload.
    async write(fileName, content, expectedVersion) {
      const { directoryId, file } = await locateFile(fileName);
      if ((file?.md5Checksum ?? null) !== expectedVersion) throw createVersionConflictError();
      const destination =
        file === null
          ? { directoryId: directoryId ?? (await createDirectory()) }
          : { fileId: file.id };
      return uploadFile(request, destination, fileName, content);
    },
  };
}
