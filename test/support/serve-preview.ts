import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { buildPreview, PREVIEW_OUTPUT_DIRECTORY } from '../../dev/tools/build-preview';

/** Playwright's global setup. With REUSE_PREVIEW set, it serves the last build. */
export default async function servePreview() {
  if (!process.env.REUSE_PREVIEW) buildPreview();
  const server = createServer(sirv(PREVIEW_OUTPUT_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => {
    server.closeAllConnections();
    server.close();
  };
}
