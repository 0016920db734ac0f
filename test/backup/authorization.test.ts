import { DRIVE_RETURN_URL } from '@habit/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { redirectSystemPath } from '../../apps/mobile/src/app/+native-intent';
import { authorizeDrive } from '../../apps/mobile/src/features/backup/link/authorize-drive';
import { DRIVE_FILE_SCOPE } from '../../dev/stand-ins/google/google-account';
import { nodeCryptography } from '../support/node-cryptography';
import { createApi, setUpServer } from './backup-fixtures';

const getServer = setUpServer();
let api;

beforeEach(() => {
  api = createApi(getServer());
});

describe('the GitHub device flow', () => {
  let account;

  beforeEach(() => {
    account = getServer().standIns.github.account;
    account.pollIntervalSeconds = 600;
  });

  test('is pending until the user decides', async () => {
    const { deviceCode } = await api.requestDeviceCode();

    expect(await api.pollDeviceCode(deviceCode)).toEqual({ status: 'pending' });
  });

  test('returns valid tokens after approval on the verification page', async () => {
    const { deviceCode, userCode, verificationUrl } = await api.requestDeviceCode();
    const body = new URLSearchParams({ userCode, decision: 'approve' });
    await fetch(verificationUrl, { method: 'POST', body });

    const { tokens } = await api.pollDeviceCode(deviceCode);

    expect(account.refreshTokens.get(tokens.refreshToken)).toEqual({
      accessToken: tokens.accessToken,
    });
  });

  test('passes on the longer interval after an early poll', async () => {
    const { deviceCode } = await api.requestDeviceCode();
    await api.pollDeviceCode(deviceCode);

    expect(await api.pollDeviceCode(deviceCode)).toEqual({
      status: 'slowDown',
      intervalSeconds: 605,
    });
  });

  test.each([
    ['authorization_denied', { status: 'denied' }],
    ['authorization_expired', { expiresAt: 0 }],
  ])('ends with %s', async (errorCode, fields) => {
    const { deviceCode } = await api.requestDeviceCode();
    Object.assign(account.deviceAuthorizations.at(-1), fields);

    await expect(api.pollDeviceCode(deviceCode)).rejects.toMatchObject({ errorCode });
  });

  test('reports a disabled device flow as a fault in the settings', async () => {
    getServer().standIns.github.interceptRequests({
      method: 'POST',
      urlPattern: /device\/code/,
      response: { status: 400, body: { error: 'device_flow_disabled' } },
    });

    await expect(api.requestDeviceCode()).rejects.toMatchObject({
      errorCode: 'provider_misconfigured',
    });
  });
});

describe('the repository list', () => {
  let account;
  const listPage = (page) => api.listRepositories(account.issueTokens().accessToken, page);

  beforeEach(() => {
    account = getServer().standIns.github.account;
    account.repositories.clear();
  });

  test('holds only private, writable repositories', async () => {
    account.addRepository({ name: 'usable' });
    account.addRepository({ name: 'public', isPrivate: false });
    account.addRepository({ name: 'archived', isArchived: true });
    account.addRepository({ name: 'read-only', canPush: false });

    expect((await listPage(1)).repositories).toEqual([{ owner: 'you', name: 'usable' }]);
  });

  test('covers every installation', async () => {
    account.addRepository({ name: 'habits' });
    account.addRepository({ owner: 'team', name: 'habits' });

    expect((await listPage(1)).repositories.map(({ owner }) => owner)).toEqual(['you', 'team']);
  });

  test('continues on a second page after 100 repositories', async () => {
    for (let index = 0; index <= 100; index += 1) account.addRepository({ name: `r${index}` });

    const secondPage = await listPage((await listPage(1)).nextPage);

    expect(secondPage).toMatchObject({ repositories: [{ name: 'r100' }], nextPage: null });
  });
});

describe('the Drive authorisation', () => {
  /** Submits the consent page and follows its redirects as far as the app's URL. */
  async function submitConsent(url, decision) {
    const body = new URLSearchParams({ decision });
    const consent = await fetch(url, { method: 'POST', body, redirect: 'manual' });
    const callback = await fetch(consent.headers.get('location'), { redirect: 'manual' });
    return callback.headers.get('location');
  }

  const runAuthorization = (openAuthSession) =>
    authorizeDrive(api, { cryptography: nodeCryptography, system: { openAuthSession } });

  beforeEach(() => {
    getServer().standIns.google.account.grantedScope = DRIVE_FILE_SCOPE;
  });

  test('gives a second phone a refresh token too', async () => {
    await runAuthorization((url) => submitConsent(url, 'approve'));

    const { refreshToken } = await runAuthorization((url) => submitConsent(url, 'approve'));

    expect(getServer().standIns.google.account.refreshTokens).toContain(refreshToken);
  });

  test('returns only to the app', async () => {
    const callbackUrl = `${getServer().url}/v1/backup/drive/callback?state=s&code=c&next=other`;

    const response = await fetch(callbackUrl, { redirect: 'manual' });

    expect(response.headers.get('location')).toBe(`${DRIVE_RETURN_URL}?state=s&code=c`);
  });

  test('keeps its return link, and no other, away from the router', () => {
    const paths = [`${DRIVE_RETURN_URL}?code=c`, 'habitboard://settings'];

    expect(paths.map((path) => redirectSystemPath({ path }))).toEqual([null, paths[1]]);
  });

  test('resolves with null when the user closes the browser', async () => {
    expect(await runAuthorization(async () => null)).toBeNull();
  });

  test('reports a denial', async () => {
    await expect(runAuthorization((url) => submitConsent(url, 'deny'))).rejects.toMatchObject({
      errorCode: 'authorization_denied',
    });
  });

  test('reports consent without the Drive scope as a denial', async () => {
    getServer().standIns.google.account.grantedScope = 'openid';

    await expect(runAuthorization((url) => submitConsent(url, 'approve'))).rejects.toMatchObject({
      errorCode: 'authorization_denied',
    });
  });

  test('refuses a redirect with another state', async () => {
    const openAuthSession = async (url) =>
      (await submitConsent(url, 'approve')).replace('state=', 'state=0');

    await expect(runAuthorization(openAuthSession)).rejects.toMatchObject({
      errorCode: 'authorization_expired',
    });
  });

  test('refuses a code with the wrong verifier', async () => {
    const request = { state: 's'.repeat(16), codeChallenge: 'c'.repeat(43) };
    const { authorizationUrl } = await api.createDriveAuthorization(request);
    const code = new URL(await submitConsent(authorizationUrl, 'approve')).searchParams.get('code');

    await expect(
      api.exchangeDriveCode({ code, codeVerifier: 'v'.repeat(43) }),
    ).rejects.toMatchObject({
      errorCode: 'authorization_expired',
    });
  });

  test('leaves no authorisation code in the logs', async () => {
    let redirectUrl;
    await runAuthorization(async (url) => (redirectUrl = await submitConsent(url, 'approve')));

    const code = new URL(redirectUrl).searchParams.get('code');

    expect(getServer().getLogText()).not.toContain(code.slice('4/'.length));
  });
});
