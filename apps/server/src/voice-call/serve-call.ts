import type { WebSocket } from '@fastify/websocket';
import {
  CALL_HEARTBEAT_INTERVAL_MS,
  CALL_IDLE_TIMEOUT_MS,
  clientFrameSchema,
  MAX_ASSISTANT_REQUEST_BYTES,
  MAX_CALL_DURATION_MS,
  parseCallFrame,
  type AssistantTurn,
  type ChatRequest,
  type ClientFrame,
  type ServerEndReason,
  type ServerFrame,
} from '@habit/core';
import type { RequestSession } from '../auth/session-guard';
import { CallEndError } from './call-end-error';

export const AUTHENTICATION_TIMEOUT_MS = 5000;
export const MAX_FRAMES_PER_HEARTBEAT = 50;
const NORMAL_CLOSE_CODE = 1000;

/** Either handler rejects with `CallEndError` to refuse. */
export interface CallHandlers {
  authenticate(credential: string): Promise<RequestSession>;
  createTurn(
    session: RequestSession,
    request: ChatRequest,
    signal: AbortSignal,
  ): Promise<AssistantTurn>;
  logError(error: unknown): void;
}

/** `working` lasts while a handler runs; the client may then send only `pong`. */
type CallPhase =
  { name: 'unauthenticated' } | { name: 'working' } | { name: 'ready'; session: RequestSession };

function readFrame(data: Buffer, isBinary: boolean): ClientFrame {
  if (data.byteLength > MAX_ASSISTANT_REQUEST_BYTES) throw new CallEndError('frameTooLarge');
  const frame = isBinary ? undefined : parseCallFrame(clientFrameSchema, data.toString());
  if (frame === undefined) throw new CallEndError('invalidFrame');
  return frame;
}

/** Runs the call protocol on `socket`. Between turns it holds the session's ids and no content. */
export function serveCall(socket: WebSocket, handlers: CallHandlers): void {
  const endController = new AbortController();
  const { signal } = endController;
  let phase: CallPhase = { name: 'unauthenticated' };
  let isPongPending = false;
  let frameCount = 0;

  const heartbeatTimer = setInterval(sendHeartbeat, CALL_HEARTBEAT_INTERVAL_MS);
  const durationTimer = setTimeout(() => endCall('durationLimit'), MAX_CALL_DURATION_MS);
  let idleTimer = setTimeout(() => endCall('timeout'), AUTHENTICATION_TIMEOUT_MS);

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => endCall('idle'), CALL_IDLE_TIMEOUT_MS);
  }

  function releaseResources(): void {
    endController.abort();
    clearInterval(heartbeatTimer);
    clearTimeout(durationTimer);
    clearTimeout(idleTimer);
  }

  function sendFrame(frame: ServerFrame): void {
    if (!signal.aborted) socket.send(JSON.stringify(frame));
  }

  function endCall(reason: ServerEndReason): void {
    sendFrame({ type: 'end', reason });
    releaseResources();
    socket.close(NORMAL_CLOSE_CODE);
  }

  function sendHeartbeat(): void {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    frameCount = 0;
    sendFrame({ type: 'ping' });
  }

  function countFrame(): void {
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_HEARTBEAT) endCall('busy');
  }

  async function handleMessage(data: Buffer, isBinary: boolean): Promise<void> {
    const frame = readFrame(data, isBinary);
    if (frame.type === 'pong') {
      isPongPending = false;
    } else if (frame.type === 'authenticate' && phase.name === 'unauthenticated') {
      phase = { name: 'working' };
      restartIdleTimer();
      phase = { name: 'ready', session: await handlers.authenticate(frame.credential) };
      sendFrame({ type: 'ready' });
    } else if (frame.type === 'turnRequest' && phase.name === 'ready') {
      const { session } = phase;
      phase = { name: 'working' };
      restartIdleTimer();
      const turn = await handlers.createTurn(session, frame.request, signal);
      phase = { name: 'ready', session };
      sendFrame({ type: 'turn', turn });
    } else {
      throw new CallEndError('invalidFrame');
    }
  }

  function handleFailure(error: unknown): void {
    if (signal.aborted) return;
    if (error instanceof CallEndError) return endCall(error.reason);
    handlers.logError(error);
    endCall('unavailable');
  }

  socket.on('message', (data: Buffer, isBinary) => {
    countFrame();
    if (!signal.aborted) handleMessage(data, isBinary).catch(handleFailure);
  });
  // ws answers protocol-level pings itself, so they count towards the rate too.
  socket.on('ping', countFrame);
  socket.on('close', releaseResources);
}
