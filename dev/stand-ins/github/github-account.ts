import { createHash, randomInt } from 'node:crypto';
import { createSecret } from '../provider-server';

export const GITHUB_CLIENT_ID = 'stand-in-github-client';
export const GITHUB_APP_SLUG = 'habit-board';
export const DEVICE_CODE_LIFETIME_SECONDS = 900;

export interface Repository {
  owner: string;
  name: string;
  isPrivate: boolean;
  isArchived: boolean;
  canPush: boolean;
  /** Keyed by path. */
  files: Map<string, Buffer>;
}

interface DeviceAuthorization {
  deviceCode: string;
  userCode: string;
  status: 'pending' | 'approved' | 'denied';
  expiresAt: number;
  intervalSeconds: number;
  lastPolledAt: number;
}

export function getBlobSha(content: Buffer): string {
  return createHash('sha1').update(`blob ${content.length}\0`).update(content).digest('hex');
}

function createUserCode(): string {
  const letters = Array.from({ length: 8 }, () => 'BCDFGHJKLMNPQRSTVWXZ'[randomInt(20)]).join('');
  return `${letters.slice(0, 4)}-${letters.slice(4)}`;
}

/** The state of one GitHub user. Tests change it directly. */
export class GithubAccount {
  /** The repositories on which the GitHub App is installed, keyed by `owner/name`. */
  readonly repositories = new Map<string, Repository>();
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Map<string, { accessToken: string }>();
  deviceAuthorizations: DeviceAuthorization[] = [];
  pollIntervalSeconds = 5;

  addRepository(options: Pick<Repository, 'name'> & Partial<Repository>): Repository {
    const repository: Repository = {
      owner: 'you',
      isPrivate: true,
      isArchived: false,
      canPush: true,
      files: new Map(),
      ...options,
    };
    this.repositories.set(`${repository.owner}/${repository.name}`, repository);
    return repository;
  }

  createDeviceAuthorization(): DeviceAuthorization {
    const authorization: DeviceAuthorization = {
      deviceCode: createSecret(''),
      userCode: createUserCode(),
      status: 'pending',
      expiresAt: Date.now() + DEVICE_CODE_LIFETIME_SECONDS * 1000,
      intervalSeconds: this.pollIntervalSeconds,
      lastPolledAt: 0,
    };
    this.deviceAuthorizations.push(authorization);
    return authorization;
  }

  /** Records the user's decision. Returns false when no authorization has `userCode`. */
  decideDeviceAuthorization(userCode: string, status: 'approved' | 'denied'): boolean {
    const authorization = this.deviceAuthorizations.find(
      (candidate) => candidate.userCode === userCode.trim().toUpperCase(),
    );
    if (authorization !== undefined) authorization.status = status;
    return authorization !== undefined;
  }

  issueTokens(): { accessToken: string; refreshToken: string } {
    const accessToken = createSecret('ghu_');
    const refreshToken = createSecret('ghr_');
    this.accessTokens.add(accessToken);
    this.refreshTokens.set(refreshToken, { accessToken });
    return { accessToken, refreshToken };
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  revokeTokens(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }
}
