import { expect, test, vi } from 'vitest';
import { ApiError } from '../../services/api-client';
import { createAccountStore } from './account-store';

const SESSION = { sessionToken: 'token', user: { id: 'id', email: 'name@example.com' } };

function createSecureStorage(secret = JSON.stringify(SESSION)) {
  return {
    getSecret: async () => secret,
    setSecret: async (_name, value) => void (secret = value),
    removeSecret: async () => void (secret = null),
  };
}

async function loadStore(secureStorage, authService = {}) {
  const store = createAccountStore({
    authService,
    secureStorage,
    clock: { getTimestamp: () => 0 },
  });
  await store.loadAccount();
  return store;
}

const getAccount = (store) => store.state.getState().account;
const rejectAsOffline = () => Promise.reject(new ApiError('offline'));
const rejectAsKeychain = () => Promise.reject(new Error('keychain failure'));

test('restores a new session after a restart', async () => {
  const secureStorage = createSecureStorage(null);
  const store = await loadStore(secureStorage, { verifyCode: async () => SESSION });

  await store.verifyCode({ email: SESSION.user.email }, '482913');

  expect(getAccount(await loadStore(secureStorage))).toEqual(SESSION);
});

test('starts signed out when the keychain item is unreadable', async () => {
  const store = await loadStore(createSecureStorage('{'));

  expect(store.state.getState()).toMatchObject({ isLoaded: true, account: null });
});

test('stays signed out when the keychain cannot store the session', async () => {
  const secureStorage = { ...createSecureStorage(null), setSecret: rejectAsKeychain };
  const store = await loadStore(secureStorage, { verifyCode: async () => SESSION });

  await expect(store.verifyCode({ email: SESSION.user.email }, '482913')).rejects.toThrow();

  expect(getAccount(store)).toBeNull();
});

test('does not count a network failure as a wrong attempt', async () => {
  const store = await loadStore(createSecureStorage(null), {
    requestCode: async () => {},
    verifyCode: rejectAsOffline,
  });
  await store.requestCode(SESSION.user.email);

  await expect(store.verifyCode(store.state.getState().codeRequest, '482913')).rejects.toThrow();

  expect(store.state.getState().codeRequest.wrongAttemptCount).toBe(0);
});

test('keeps the user of an expired session, without its token, after a restart', async () => {
  const secureStorage = createSecureStorage();

  await (await loadStore(secureStorage)).expireSession('token');

  expect(getAccount(await loadStore(secureStorage))).toEqual({ user: SESSION.user });
});

test('ignores the expiry of an earlier token', async () => {
  const store = await loadStore(createSecureStorage());

  await store.expireSession('earlier-token');

  expect(getAccount(store)).toEqual(SESSION);
});

test('revokes the session on sign-out', async () => {
  const revokeSession = vi.fn(async () => {});

  await (await loadStore(createSecureStorage(), { revokeSession })).signOut();

  expect(revokeSession).toHaveBeenCalledWith('token');
});

test('erases the token on a sign-out while offline', async () => {
  const secureStorage = createSecureStorage();

  await (await loadStore(secureStorage, { revokeSession: rejectAsOffline })).signOut();

  expect(await secureStorage.getSecret()).toBeNull();
});

test('stays signed in when the keychain cannot erase the token', async () => {
  const store = await loadStore({ ...createSecureStorage(), removeSecret: rejectAsKeychain });

  await expect(store.signOut()).rejects.toThrow();

  expect(getAccount(store)).toEqual(SESSION);
});
