import * as z from 'zod';
import { parseProviderBody, readJsonBody } from '../provider-http';
import type { DriveRequest } from './drive-request';

export const FILES_PATH = '/drive/v3/files';
export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

const directorySchema = z.object({ id: z.string(), name: z.string() });
const fileSchema = z.object({
  id: z.string(),
  md5Checksum: z.string(),
  size: z.coerce.number(),
});

function quoteLiteral(text: string): string {
  return `'${text.replace(/[\\']/g, '\\$&')}'`;
}

/** Lists the files outside the bin that match all `terms`, with the fields of `itemSchema`. */
async function searchFiles<ItemSchema extends z.ZodObject>(
  request: DriveRequest,
  itemSchema: ItemSchema,
  terms: string[],
  orderBy: string,
): Promise<z.output<ItemSchema>[]> {
  const pageSchema = z.object({ files: z.array(itemSchema), nextPageToken: z.string().optional() });
  const query = {
    q: [...terms, 'trashed = false'].join(' and '),
    orderBy,
    pageSize: '1000',
    fields: `nextPageToken,files(${Object.keys(itemSchema.shape).join(',')})`,
  };
  const items: z.output<ItemSchema>[] = [];
  let pageToken: string | undefined;
  do {
    const response = await request(FILES_PATH, {
      query: pageToken === undefined ? query : { ...query, pageToken },
    });
    const page = parseProviderBody(pageSchema, await readJsonBody(response));
    items.push(...page.files);
    pageToken = page.nextPageToken;
  } while (pageToken !== undefined);
  return items;
}

/** The `drive.file` scope shows only the folders that this app created, wherever they now are. */
function searchDirectories(request: DriveRequest, terms: string[]) {
  const directoryTerms = [...terms, `mimeType = '${FOLDER_MIME_TYPE}'`];
  return searchFiles(request, directorySchema, directoryTerms, 'createdTime');
}

export async function listDirectoryNames(request: DriveRequest): Promise<string[]> {
  const directories = await searchDirectories(request, []);
  return [...new Set(directories.map(({ name }) => name))];
}

/** Names are not unique in Drive. Taking the oldest match makes every phone agree. */
export async function findDirectoryId(request: DriveRequest, name: string): Promise<string | null> {
  const [directory] = await searchDirectories(request, [`name = ${quoteLiteral(name)}`]);
  return directory?.id ?? null;
}

/** Returns the most recently modified file named `name` in the directory. */
export async function findFile(request: DriveRequest, directoryId: string, name: string) {
  const terms = [`name = ${quoteLiteral(name)}`, `${quoteLiteral(directoryId)} in parents`];
  const [file] = await searchFiles(request, fileSchema, terms, 'modifiedTime desc');
  return file ?? null;
}
