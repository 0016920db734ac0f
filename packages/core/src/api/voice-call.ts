import * as z from 'zod';
import { assistantTurnSchema, chatRequestSchema } from './assistant-messages';

export const CALL_CREDENTIALS_PATH = '/v1/calls/credentials';
export const CALL_SOCKET_PATH = '/v1/calls/socket';

/** How long the app waits for the credential, the socket and the `ready` frame together. */
export const CALL_CONNECT_TIMEOUT_MS = 10_000;
/** The server sends `ping` at this interval, and expects `pong` before the next one. */
export const CALL_HEARTBEAT_INTERVAL_MS = 10_000;
/** How long a call stays open without a `turnRequest`. */
export const CALL_IDLE_TIMEOUT_MS = 3 * 60_000;
export const MAX_CALL_DURATION_MS = 15 * 60_000;

/** The response of POST `CALL_CREDENTIALS_PATH`. */
export const callCredentialSchema = z.object({ credential: z.string().min(1).max(100) });

export const clientFrameSchema = z.discriminatedUnion('type', [
  /** The first frame. It keeps the credential out of the URL, which proxies log. */
  callCredentialSchema.extend({ type: z.literal('authenticate') }),
  /** Carries the conversation and any tool results, as a chat request does. One at a time. */
  z.object({ type: z.literal('turnRequest'), request: chatRequestSchema }),
  z.object({ type: z.literal('pong') }),
]);

const serverEndReasonSchema = z.enum([
  'invalidCredential',
  'invalidSession',
  'invalidFrame',
  'frameTooLarge',
  'busy',
  'timeout',
  'unavailable',
  'idle',
  'durationLimit',
]);

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('turn'), turn: assistantTurnSchema }),
  z.object({ type: z.literal('ping') }),
  /** The last frame before the server closes the socket. */
  z.object({ type: z.literal('end'), reason: serverEndReasonSchema }),
]);

export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
export type ServerEndReason = z.infer<typeof serverEndReasonSchema>;

/** Returns the frame that the JSON `text` holds, or undefined when `schema` does not accept it. */
export function parseCallFrame<Frame>(schema: z.ZodType<Frame>, text: string): Frame | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Returns the ws:// or wss:// address of the call socket on the server at `baseUrl`. */
export function getCallSocketUrl(baseUrl: string): string {
  return baseUrl.replace(/^http/, 'ws') + CALL_SOCKET_PATH;
}
