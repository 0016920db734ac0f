import type { FastifyInstance, FastifyReply } from 'fastify';
import {
  DECISION_BUTTONS_HTML,
  getOrigin,
  sendPage,
  type UrlEncodedFields,
} from '../provider-server';
import {
  DEVICE_CODE_LIFETIME_SECONDS,
  GITHUB_APP_SLUG,
  GITHUB_CLIENT_ID,
  type GithubAccount,
} from './github-account';

const SLOW_DOWN_SECONDS = 5;

type OauthResult = Record<string, string | number>;

/** GitHub answers with status 200, errors included, and form-encodes unless asked for JSON. */
function sendOauthResult(reply: FastifyReply, result: OauthResult): FastifyReply {
  if (reply.request.headers.accept?.includes('application/json')) return reply.send(result);
  const fields = Object.entries(result).map(([name, value]) => [name, String(value)]);
  return reply.type('application/x-www-form-urlencoded').send(String(new URLSearchParams(fields)));
}

function issueTokens(account: GithubAccount): OauthResult {
  const { accessToken, refreshToken } = account.issueTokens();
  return {
    access_token: accessToken,
    expires_in: 28_800,
    refresh_token: refreshToken,
    refresh_token_expires_in: 15_897_600,
    scope: '',
    token_type: 'bearer',
  };
}

function exchangeDeviceCode(account: GithubAccount, deviceCode?: string): OauthResult {
  const authorization = account.deviceAuthorizations.find(
    (candidate) => candidate.deviceCode === deviceCode,
  );
  if (authorization === undefined) return { error: 'incorrect_device_code' };
  const now = Date.now();
  if (now >= authorization.expiresAt) return { error: 'expired_token' };

  const isEarly = now - authorization.lastPolledAt < authorization.intervalSeconds * 1000;
  authorization.lastPolledAt = now;
  if (isEarly) {
    authorization.intervalSeconds += SLOW_DOWN_SECONDS;
    return { error: 'slow_down', interval: authorization.intervalSeconds };
  }
  if (authorization.status === 'pending') return { error: 'authorization_pending' };
  if (authorization.status === 'denied') return { error: 'access_denied' };
  account.deviceAuthorizations = account.deviceAuthorizations.filter(
    (candidate) => candidate !== authorization,
  );
  return issueTokens(account);
}

/** A refresh invalidates both tokens of the previous pair. */
function exchangeRefreshToken(account: GithubAccount, refreshToken = ''): OauthResult {
  const previousPair = account.refreshTokens.get(refreshToken);
  if (previousPair === undefined) return { error: 'bad_refresh_token' };
  account.refreshTokens.delete(refreshToken);
  account.accessTokens.delete(previousPair.accessToken);
  return issueTokens(account);
}

function exchangeGrant(account: GithubAccount, fields: UrlEncodedFields): OauthResult {
  if (fields.client_id !== GITHUB_CLIENT_ID) return { error: 'incorrect_client_credentials' };
  switch (fields.grant_type) {
    case 'urn:ietf:params:oauth:grant-type:device_code':
      return exchangeDeviceCode(account, fields.device_code);
    case 'refresh_token':
      return exchangeRefreshToken(account, fields.refresh_token);
    default:
      return { error: 'unsupported_grant_type' };
  }
}

/** Registers what github.com serves: the device flow, app installation and file pages. */
export function registerGithubWebRoutes(app: FastifyInstance, account: GithubAccount): void {
  app.post<{ Body: UrlEncodedFields }>('/login/device/code', (request, reply) => {
    if (request.body.client_id !== GITHUB_CLIENT_ID) {
      return sendOauthResult(reply, { error: 'incorrect_client_credentials' });
    }
    const { deviceCode, userCode, intervalSeconds } = account.createDeviceAuthorization();
    return sendOauthResult(reply, {
      device_code: deviceCode,
      user_code: userCode,
      verification_uri: `${getOrigin(request)}/login/device`,
      expires_in: DEVICE_CODE_LIFETIME_SECONDS,
      interval: intervalSeconds,
    });
  });

  app.post<{ Body: UrlEncodedFields }>('/login/oauth/access_token', (request, reply) =>
    sendOauthResult(reply, exchangeGrant(account, request.body)),
  );

  app.get('/login/device', (_request, reply) =>
    sendPage(
      reply,
      'GitHub device activation',
      `<form method="post"><label>Code<input name="userCode" required autofocus></label>
      ${DECISION_BUTTONS_HTML}</form>`,
    ),
  );

  app.post<{ Body: UrlEncodedFields }>('/login/device', ({ body }, reply) => {
    const status = body.decision === 'approve' ? 'approved' : 'denied';
    return account.decideDeviceAuthorization(body.userCode ?? '', status)
      ? sendPage(reply, `Access ${status}`, '<p>You can return to the app.</p>')
      : sendPage(reply.code(404), 'Code not found', '<a href="/login/device">Try again</a>');
  });

  const installationPath = `/apps/${GITHUB_APP_SLUG}/installations/new`;
  app.get(installationPath, (_request, reply) =>
    sendPage(
      reply,
      'Install the GitHub App',
      `<form method="post"><label>New private repository
      <input name="name" required pattern="[\\w\\-]+"></label><button>Install</button></form>`,
    ),
  );

  app.post<{ Body: { name: string } }>(installationPath, ({ body: { name } }, reply) => {
    if (!account.repositories.has(`you/${name}`)) account.addRepository({ name });
    return sendPage(reply, 'Installed', '<p>You can return to the app.</p>');
  });

  app.get<{ Params: { owner: string; name: string; '*': string } }>(
    '/:owner/:name/blob/main/*',
    ({ params }, reply) => {
      const repository = account.repositories.get(`${params.owner}/${params.name}`);
      const content = repository?.files.get(params['*']);
      if (content === undefined) return sendPage(reply.code(404), 'File not found', '');
      return reply.type('text/plain; charset=utf-8').send(content);
    },
  );
}
