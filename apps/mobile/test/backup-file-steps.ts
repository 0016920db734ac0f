import { press } from './render-app';

/** Presses "Restore from a file", and answers the picker with a file that holds `text`. */
export async function pickBackupFile(services, text: string, overrides = {}) {
  const bytes = new TextEncoder().encode(text);
  const readBytes = jest.fn(async () => bytes);
  const file = { name: 'backup.json', byteCount: bytes.length, readBytes, ...overrides };
  services.files.pickFile.mockResolvedValueOnce(file);
  await press(/^Restore from a file/);
  return file;
}

export function getSharedFile(services) {
  return services.files.shareFile.mock.lastCall[0];
}
