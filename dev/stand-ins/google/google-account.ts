import { createSecret } from '../provider-server';

export const GOOGLE_CLIENT_ID = 'stand-in-google-client';
export const GOOGLE_CLIENT_SECRET = 'stand-in-google-secret';
export const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';
export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

/** A file or folder that the app created. Names are not unique. */
export interface DriveFile {
  id: string;
  name: string;
  mimeType: string;
  parentId: string;
  content: Buffer;
  isTrashed: boolean;
  createdTime: number;
  modifiedTime: number;
}

/** The state of one Google user. Tests change it directly. */
export class GoogleAccount {
  readonly files = new Map<string, DriveFile>();
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  storageLimitBytes = 15 * 1024 ** 3;
  /** Drive may return fewer files than `pageSize` and still have a next page. */
  maxPageSize = 1000;
  /** What the consent page grants. Google lets the user deselect a requested scope. */
  grantedScope = DRIVE_FILE_SCOPE;
  private lastTimestamp = 0;

  addFile(options: Pick<DriveFile, 'name'> & Partial<DriveFile>): DriveFile {
    const timestamp = this.createTimestamp();
    const file: DriveFile = {
      id: createSecret('1'),
      mimeType: 'application/octet-stream',
      parentId: 'root',
      content: Buffer.alloc(0),
      isTrashed: false,
      createdTime: timestamp,
      modifiedTime: timestamp,
      ...options,
    };
    this.files.set(file.id, file);
    return file;
  }

  updateFile(file: DriveFile, content: Buffer): DriveFile {
    return Object.assign(file, { content, modifiedTime: this.createTimestamp() });
  }

  /** True when `file` or one of its ancestors is trashed. */
  isTrashed(file: DriveFile): boolean {
    const parent = this.files.get(file.parentId);
    return file.isTrashed || (parent !== undefined && this.isTrashed(parent));
  }

  hasStorageFor(byteCount: number): boolean {
    const usedBytes = [...this.files.values()].reduce((sum, file) => sum + file.content.length, 0);
    return usedBytes + byteCount <= this.storageLimitBytes;
  }

  issueAccessToken(): string {
    const accessToken = createSecret('ya29.');
    this.accessTokens.add(accessToken);
    return accessToken;
  }

  issueTokens(): { accessToken: string; refreshToken: string } {
    const refreshToken = createSecret('1//');
    this.refreshTokens.add(refreshToken);
    return { accessToken: this.issueAccessToken(), refreshToken };
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  revokeTokens(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  /** Strictly increasing, so that the order of two changes in one millisecond is defined. */
  private createTimestamp(): number {
    this.lastTimestamp = Math.max(Date.now(), this.lastTimestamp + 1);
    return this.lastTimestamp;
  }
}
