import { providerTokensSchema, type BackupProvider, type ProviderTokens } from '@habit/core';
import type { SecureStorage } from '../../../services/device-services';
import type { BackupApi } from './backup-api';
import { BackupError, hasErrorCode } from './backup-error';

/** The user's authorisation with one provider. Its tokens are in the keychain and nowhere else. */
export class ProviderSession {
  private readonly secretName: string;
  private pendingRefresh: Promise<ProviderTokens> | null = null;

  constructor(
    private readonly provider: BackupProvider,
    private readonly api: BackupApi,
    private readonly secureStorage: SecureStorage,
  ) {
    this.secretName = `${provider}-tokens`;
  }

  saveTokens(tokens: ProviderTokens): Promise<void> {
    return this.secureStorage.setSecret(this.secretName, JSON.stringify(tokens));
  }

  removeTokens(): Promise<void> {
    return this.secureStorage.removeSecret(this.secretName);
  }

  /** Refreshes a rejected token once. A rejection with `token_rejected` then calls for a relink. */
  async callWithAccessToken<Result>(
    call: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessToken } = await this.readTokens();
    try {
      return await call(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'token_rejected')) throw error;
    }
    // A GitHub refresh token works once, so concurrent calls share one refresh.
    this.pendingRefresh ??= this.refreshTokens(accessToken).finally(() => {
      this.pendingRefresh = null;
    });
    return call((await this.pendingRefresh).accessToken);
  }

  private async readTokens(): Promise<ProviderTokens> {
    const secret = await this.secureStorage.getSecret(this.secretName);
    if (secret === null)
      throw new BackupError('token_rejected', `${this.secretName} is not stored`);
    return providerTokensSchema.parse(JSON.parse(secret));
  }

  private async refreshTokens(rejectedAccessToken: string): Promise<ProviderTokens> {
    const tokens = await this.readTokens();
    if (tokens.accessToken !== rejectedAccessToken) return tokens;
    if (tokens.refreshToken === null) {
      throw new BackupError('token_rejected', `${this.secretName} has no refreshToken`);
    }
    const refreshedTokens = await this.api.refreshTokens(this.provider, tokens.refreshToken);
    await this.saveTokens(refreshedTokens);
    return refreshedTokens;
  }
}
