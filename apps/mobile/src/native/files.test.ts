import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import { files } from './files';

const disk = vi.hoisted(() => ({ contentsByUri: new Map(), isFull: false }));

vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

// Models expo-file-system 57: `create` refuses an existing file unless `overwrite` is set.
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static pickFileAsync = vi.fn();
    uri: string;
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    create(options) {
      if (disk.contentsByUri.has(this.uri) && !options?.overwrite) throw new Error('file exists');
      disk.contentsByUri.set(this.uri, '');
    }
    write(content) {
      if (disk.isFull) throw new Error('no space left on device');
      disk.contentsByUri.set(this.uri, content);
    }
  },
}));

const CSV_FILE = { name: 'habits.csv', mimeType: 'text/csv', content: '\uFEFF散歩' } as const;

function mockPickedFile(overrides) {
  const file = { name: 'backup.json', size: 2, bytes: vi.fn(), ...overrides };
  vi.mocked(File.pickFileAsync).mockResolvedValue({ canceled: false, result: file });
  return file;
}

beforeEach(() => {
  vi.resetAllMocks();
  disk.contentsByUri.clear();
  disk.isFull = false;
});

test('shares a cache file with its type for both platforms', async () => {
  await files.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/habits.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a second export of the same name replaces the first', async () => {
  await files.shareFile({ ...CSV_FILE, content: 'earlier export' });

  await files.shareFile(CSV_FILE);

  expect([...disk.contentsByUri.values()]).toEqual([CSV_FILE.content]);
});

test('a file that could not be written is not shared', async () => {
  disk.isFull = true;

  await expect(files.shareFile(CSV_FILE)).rejects.toThrow('no space left');

  expect(shareAsync).not.toHaveBeenCalled();
});

test('a cancelled or failed picker resolves with null', async () => {
  vi.mocked(File.pickFileAsync).mockResolvedValue({ canceled: true, result: null });

  expect(await files.pickFile()).toBeNull();
});

test('reports the size of a picked file without reading it', async () => {
  const file = mockPickedFile({ size: 2_000_000_000 });

  const pickedFile = await files.pickFile();

  expect(pickedFile.byteCount).toBe(2_000_000_000);
  expect(file.bytes).not.toHaveBeenCalled();
});

test('a failure to read a picked file reaches the caller', async () => {
  mockPickedFile({ bytes: () => Promise.reject(new Error('provider is offline')) });

  const pickedFile = await files.pickFile();

  await expect(pickedFile.readBytes()).rejects.toThrow('provider is offline');
});
