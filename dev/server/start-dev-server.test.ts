import { expect, test } from 'vitest';
import { startServerForTest } from '../../test/support/sign-in-requests';

const PREVIEW_ORIGIN = 'http://localhost:8082';

test.each([
  [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
  ['https://example.com', null],
])('answers origin %s with allowed origin %s', async (origin, expectedOrigin) => {
  const server = await startServerForTest({ previewOrigin: [PREVIEW_ORIGIN] });

  const response = await server.sendRequest('DELETE', '/v1/account', { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});
