import {
  getBearerToken,
  sendPage,
  startProviderServer,
  type ProviderServer,
} from '../provider-server';
import { registerDriveFileRoutes } from './drive-file-routes';
import { sendDriveError } from './drive-responses';
import { registerDriveUploadRoutes } from './drive-upload-routes';
import { GoogleAccount } from './google-account';
import { registerGoogleOauthRoutes } from './google-oauth-routes';

interface GoogleStandIn extends ProviderServer {
  account: GoogleAccount;
}

/**
 * Starts Google's OAuth endpoints and Drive v3, for one user with an empty Drive.
 *
 * @param redirectUrl - The OAuth client's registered redirect URI.
 */
export async function startGoogleStandIn(redirectUrl: string): Promise<GoogleStandIn> {
  const account = new GoogleAccount();

  const server = await startProviderServer((app) => {
    registerGoogleOauthRoutes(app, account, redirectUrl);

    app.get<{ Params: { id: string } }>('/file/d/:id/view', ({ params }, reply) => {
      const file = account.files.get(params.id);
      if (file === undefined) return sendPage(reply.code(404), 'File not found', '');
      return reply.type('text/plain; charset=utf-8').send(file.content);
    });

    app.register(async (api) => {
      api.addHook('preHandler', async (request, reply) => {
        if (!account.accessTokens.has(getBearerToken(request))) {
          await sendDriveError(reply, 401, 'authError');
        }
      });
      registerDriveFileRoutes(api, account);
      api.register(async (uploadApi) => registerDriveUploadRoutes(uploadApi, account));
    });
  });
  return { ...server, account };
}
