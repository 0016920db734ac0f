import { onTestFinished } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Starts a server that closes when the current test finishes. */
export async function startServerForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

export function requestCode(server: TestServer, email: string, headers?: Record<string, string>) {
  return server.sendRequest('POST', '/v1/auth/codes', { body: { email }, headers });
}

/** Requests a code and returns it from the SMTP message. */
export async function receiveCode(server: TestServer, email: string) {
  await requestCode(server, email);
  return server.getLatestCode(email);
}

export function verifyCode(server: TestServer, email: string, code: string) {
  return server.sendRequest('POST', '/v1/auth/sessions', { body: { email, code } });
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function signOut(server: TestServer, sessionToken?: string) {
  return server.sendRequest('DELETE', '/v1/auth/sessions/current', { sessionToken });
}

export async function repeatRequest(count: number, sendRequest: () => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await sendRequest();
}
