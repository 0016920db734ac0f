import { randomBytes } from 'node:crypto';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

const MAX_BODY_BYTES = 150 * 1024 * 1024;

/** A parsed query string or form body. */
export type UrlEncodedFields = Partial<Record<string, string>>;

interface ReceivedRequest {
  method: string;
  /** Path and query. */
  url: string;
}

/** Replaces or precedes the normal handling of the next matching requests. */
interface Interception {
  method: string;
  urlPattern: RegExp;
  /** Defaults to 1. */
  requestCount?: number;
  /** Runs first, for example to change a file between a client's read and its write. */
  onRequest?: () => void;
  /** Omitted: the request is then handled normally. */
  response?: { status: number; body?: unknown; headers?: Record<string, string> } | 'disconnect';
}

export interface ProviderServer {
  url: string;
  requests: ReceivedRequest[];
  interceptRequests: (interception: Interception) => void;
  close: () => Promise<void>;
}

export function createSecret(prefix: string): string {
  return prefix + randomBytes(18).toString('hex');
}

export function getBearerToken(request: FastifyRequest): string {
  return /^(?:bearer|token) (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Returns the origin at which the client reached this server. */
export function getOrigin(request: FastifyRequest): string {
  return `${request.protocol}://${request.host}`;
}

/** Sends an HTML page that is labelled as a stand-in. `bodyHtml` must already be escaped. */
export function sendPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif }
  main { max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
  input, button { box-sizing: border-box; width: 100%; margin-top: .6rem; padding: .7rem; font: inherit }
</style>
<main><small>Development stand-in</small><h1>${title}</h1>${bodyHtml}</main>
</html>`);
}

export const DECISION_BUTTONS_HTML = `
<button name="decision" value="approve">Approve</button>
<button name="decision" value="deny">Deny</button>`;

/** Starts a loopback server with the routes of `registerRoutes`, a request log and fault injection. */
export async function startProviderServer(
  registerRoutes: (app: FastifyInstance) => void,
): Promise<ProviderServer> {
  const app = Fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });
  const requests: ReceivedRequest[] = [];
  const interceptions: (Interception & { requestCount: number })[] = [];

  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  app.addHook('preValidation', async ({ method, url, socket }, reply) => {
    requests.push({ method, url });
    const interception = interceptions.find(
      (candidate) =>
        candidate.requestCount > 0 && candidate.method === method && candidate.urlPattern.test(url),
    );
    if (interception === undefined) return;
    interception.requestCount -= 1;
    interception.onRequest?.();
    const { response } = interception;
    if (response === 'disconnect') {
      reply.hijack();
      socket.destroy();
    } else if (response !== undefined) {
      await reply
        .code(response.status)
        .headers(response.headers ?? {})
        .send(response.body);
    }
  });
  registerRoutes(app);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    interceptRequests: (interception) => interceptions.push({ requestCount: 1, ...interception }),
    close: () => app.close(),
  };
}
