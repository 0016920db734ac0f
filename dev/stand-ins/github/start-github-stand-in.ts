import { startProviderServer, type ProviderServer } from '../provider-server';
import { GithubAccount } from './github-account';
import { registerGithubApiRoutes } from './github-api-routes';
import { registerGithubWebRoutes } from './github-web-routes';

export const GITHUB_API_PREFIX = '/api/v3';

interface GithubStandIn extends ProviderServer {
  account: GithubAccount;
}

/** Starts a GitHub whose user has two empty private repositories and a public one. */
export async function startGithubStandIn(): Promise<GithubStandIn> {
  const account = new GithubAccount();
  account.addRepository({ name: 'habits' });
  account.addRepository({ name: 'notes' });
  account.addRepository({ name: 'website', isPrivate: false });

  const server = await startProviderServer((app) => {
    registerGithubWebRoutes(app, account);
    app.register(async (api) => registerGithubApiRoutes(api, account), {
      prefix: GITHUB_API_PREFIX,
    });
  });
  return { ...server, account };
}
