import {
  ASSISTANT_TIMEOUT_MS,
  CALL_CONNECT_TIMEOUT_MS,
  CALL_CREDENTIALS_PATH,
  CALL_HEARTBEAT_INTERVAL_MS,
  callCredentialSchema,
  getCallSocketUrl,
  parseCallFrame,
  serverFrameSchema,
  type AssistantTurn,
  type ChatRequest,
  type ClientFrame,
  type ServerEndReason,
  type ServerFrame,
} from '@habit/core';
import { ApiError, type ApiClient } from '../../services/api-client';

/** Two missed heartbeats and a margin. A dead mobile connection often reports no close. */
export const HEARTBEAT_TIMEOUT_MS = 2.5 * CALL_HEARTBEAT_INTERVAL_MS;

export type ConnectionEndReason =
  ServerEndReason | 'unreachable' | 'connectTimeout' | 'disconnected' | 'closed';

export interface CallConnectionOptions {
  onReady: () => void;
  /** Called once. The reason is `closed` after `close()`. */
  onEnd: (reason: ConnectionEndReason) => void;
}

export interface CallConnection {
  /** One request at a time, after `onReady`. Rejects with `ApiError`, as a chat request does. */
  requestTurn: (request: ChatRequest) => Promise<AssistantTurn>;
  close: () => void;
}

function getCredentialFailureReason(error: unknown): ConnectionEndReason {
  if (!(error instanceof ApiError)) return 'unavailable';
  if (error.kind === 'offline') return 'unreachable';
  if (error.statusCode === 401) return 'invalidSession';
  return error.statusCode === 429 ? 'busy' : 'unavailable';
}

/** Returns the error of the equivalent chat failure, which the chat then explains. */
function createTurnError(reason: ConnectionEndReason): ApiError {
  switch (reason) {
    case 'busy':
      return new ApiError('status', { statusCode: 429 });
    case 'unavailable':
      return new ApiError('status', { statusCode: 502 });
    case 'timeout':
      return new ApiError('timeout');
    case 'disconnected':
      return new ApiError('offline');
    default:
      return new ApiError('cancelled');
  }
}

/** Exchanges `sessionToken` for a call credential and opens the socket. It never reconnects. */
export function openCallConnection(
  apiClient: ApiClient,
  sessionToken: string | undefined,
  { onReady, onEnd }: CallConnectionOptions,
): CallConnection {
  const credentialController = new AbortController();
  let socket: WebSocket | undefined;
  let endError: ApiError | undefined;
  let pendingTurn:
    { resolve: (turn: AssistantTurn) => void; reject: (error: Error) => void } | undefined;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  let responseTimer = setTimeout(() => endConnection('connectTimeout'), CALL_CONNECT_TIMEOUT_MS);

  function endConnection(reason: ConnectionEndReason): void {
    if (endError !== undefined) return;
    endError = createTurnError(reason);
    clearTimeout(responseTimer);
    clearTimeout(heartbeatTimer);
    credentialController.abort();
    socket?.close();
    pendingTurn?.reject(endError);
    onEnd(reason);
  }

  function sendFrame(frame: ClientFrame): void {
    socket?.send(JSON.stringify(frame));
  }

  function handleFrame(frame: ServerFrame | undefined): void {
    if (endError !== undefined) return;
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => endConnection('disconnected'), HEARTBEAT_TIMEOUT_MS);
    switch (frame?.type) {
      case 'ready':
        clearTimeout(responseTimer);
        return onReady();
      case 'turn':
        clearTimeout(responseTimer);
        return pendingTurn?.resolve(frame.turn);
      case 'ping':
        return sendFrame({ type: 'pong' });
      case 'end':
        return endConnection(frame.reason);
      case undefined:
        return endConnection('invalidFrame');
    }
  }

  function openSocket({ credential }: { credential: string }): void {
    if (endError !== undefined) return;
    let closeReason: ConnectionEndReason = 'unreachable';
    socket = new WebSocket(getCallSocketUrl(apiClient.baseUrl));
    socket.onopen = () => {
      closeReason = 'disconnected';
      // React Native can report `open` after `close()` was called on a connecting socket.
      if (endError === undefined) sendFrame({ type: 'authenticate', credential });
    };
    socket.onmessage = ({ data }) => handleFrame(parseCallFrame(serverFrameSchema, String(data)));
    socket.onerror = socket.onclose = () => endConnection(closeReason);
  }

  apiClient
    .sendRequest({
      method: 'POST',
      path: CALL_CREDENTIALS_PATH,
      bearerToken: sessionToken,
      signal: credentialController.signal,
      responseSchema: callCredentialSchema,
    })
    .then(openSocket)
    .catch((error: unknown) => endConnection(getCredentialFailureReason(error)));

  return {
    requestTurn: (request) =>
      new Promise((resolve, reject) => {
        if (endError !== undefined) return reject(endError);
        pendingTurn = { resolve, reject };
        responseTimer = setTimeout(() => endConnection('timeout'), ASSISTANT_TIMEOUT_MS);
        sendFrame({ type: 'turnRequest', request });
      }),
    close: () => endConnection('closed'),
  };
}
