import { GITHUB_APP_SLUG, GITHUB_CLIENT_ID } from './github/github-account';
import { GITHUB_API_PREFIX, startGithubStandIn } from './github/start-github-stand-in';
import { GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } from './google/google-account';
import { AUTHORIZATION_PATH } from './google/google-oauth-routes';
import { startGoogleStandIn } from './google/start-google-stand-in';

/** Starts the GitHub and Google stand-ins. Their state is in memory and ends with the process. */
export async function startProviderStandIns(serverUrl: string) {
  const redirectUrl = `${serverUrl}/v1/backup/drive/callback`;
  const github = await startGithubStandIn();
  const google = await startGoogleStandIn(redirectUrl);

  return {
    github,
    google,
    /** Server settings that point the backup routes at the stand-ins. */
    environment: {
      GITHUB_CLIENT_ID,
      GITHUB_APP_SLUG,
      GITHUB_WEB_URL: github.url,
      GITHUB_API_URL: github.url + GITHUB_API_PREFIX,
      GOOGLE_CLIENT_ID,
      GOOGLE_CLIENT_SECRET,
      GOOGLE_REDIRECT_URL: redirectUrl,
      GOOGLE_AUTHORIZATION_URL: google.url + AUTHORIZATION_PATH,
      GOOGLE_TOKEN_URL: `${google.url}/token`,
      GOOGLE_API_URL: google.url,
      // Every development client has the same address, so the default limits would be shared.
      BACKUP_CLIENT_LIMIT: '1000000',
      BACKUP_LINK_CLIENT_LIMIT: '1000000',
    },
    async close(): Promise<void> {
      await Promise.all([github.close(), google.close()]);
    },
  };
}
