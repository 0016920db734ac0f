import { afterAll, beforeAll } from 'vitest';
import { createBackupApi } from '../../apps/mobile/src/features/backup/target/backup-api';
import { createBackupTarget } from '../../apps/mobile/src/features/backup/target/backup-target';
import { ProviderSession } from '../../apps/mobile/src/features/backup/target/provider-session';
import { createApiClient } from '../../apps/mobile/src/services/api-client';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createPlainSecureStorage } from '../../dev/stand-ins/plain-secure-storage';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/test-server';

/** Saves the seconds that the built-in model takes to train. */
const UNUSED_MODEL = { createTurn: async () => ({ text: '', toolCalls: [] }) };

/** Runs one server for the enclosing file or `describe`. Returns its getter. */
export function setUpServer(options?: TestServerOptions): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ assistantModel: UNUSED_MODEL, ...options });
  });
  afterAll(() => server.close());
  return () => server;
}

export function createApi(server: TestServer) {
  return createBackupApi(createApiClient({ baseUrl: server.url, fetch }));
}

/** Returns the app's `BackupTarget` for `remote`, with valid tokens. */
export async function createTarget(server: TestServer, remote) {
  const api = createApi(server);
  const secureStorage = createPlainSecureStorage(createMemoryStorage());
  const session = new ProviderSession(remote.location.provider, api, secureStorage);
  await session.saveTokens(remote.standIn.account.issueTokens());
  return createBackupTarget(api, session, remote.location);
}
