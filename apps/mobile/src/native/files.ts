import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, SharedFile } from '../services';

const UTI_BY_MIME_TYPE: Record<SharedFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const files: Files = {
  // The file stays in the cache: on Android the receiving app can read it after `shareAsync` ends.
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },
  // No type filter: providers label JSON and CSV files inconsistently, and the content decides.
  // The library reports a picker that failed to open as a cancellation.
  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return canceled
      ? null
      : { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
